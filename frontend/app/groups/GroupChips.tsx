import type { ListGroup } from "@wishlist/contract"
import type { ReactElement } from "react"
import { askFirst } from "@/api/overlays"
import { Chip } from "@/components/Chip"
import { Wrap } from "@/components/Wrap"
import { aboutUnsharing } from "@/utils/listQuestions"

type GroupChipsProps = {
  groups: ListGroup[]
  /** Ticks that are not saved yet, by group id. */
  unsaved?: Record<string, boolean | undefined>
  onChange(group: ListGroup, isShared: boolean): void
}

/** One tap shares. Taking a list from a group that has it asks first. */
export function GroupChips({
  groups,
  unsaved,
  onChange,
}: GroupChipsProps): ReactElement {
  return (
    <Wrap>
      {groups.map((group) => {
        const isChecked = unsaved?.[group.id] ?? group.isShared
        const change = (): void => onChange(group, !isChecked)
        return (
          <Chip
            key={group.id}
            role="checkbox"
            label={group.name}
            isChecked={isChecked}
            onPress={() =>
              isChecked && group.isShared
                ? askFirst(aboutUnsharing(group.name), change)
                : change()
            }
          />
        )
      })}
    </Wrap>
  )
}
