import { useNavigation } from "@react-navigation/native"
import type { ListDetail } from "@wishlist/contract"
import { LIMITS } from "@wishlist/contract/plain"
import type { ReactElement } from "react"
import { showMenu, type MenuAction } from "@/api/overlays"
import { Button } from "@/components/Button"
import { IconButton } from "@/components/IconButton"
import { useListExits } from "@/hooks/useLists"
import { useMyId } from "@/hooks/useProfile"
import { hasPassed } from "@/utils/dates"
import { openWishes } from "@/utils/describeList"
import { listAsText } from "@/utils/wishes/listAsText"
import { copyText } from "../copyText"

type ListActionsProps = { list: ListDetail }

/** The header's buttons, by what the viewer's role allows. */
export function ListActions({ list }: ListActionsProps): ReactElement {
  const navigation = useNavigation()
  const { discardList, leaveList } = useListExits()
  const { id, role, eventDate } = list
  const isMaker = list.owner.id === useMyId()
  const canEdit = role !== "participant"
  const openPeople = (): void => navigation.navigate("ListPeople", { id })

  function editing(): (MenuAction | false)[] {
    const wishCount = openWishes(list).length
    return [
      {
        label: "Edit list",
        icon: "pencil-outline",
        onPress: () =>
          navigation.navigate("ListEditor", { list: { ...list, items: [] } }),
      },
      {
        label: "Paste many wishes",
        icon: "content-paste",
        onPress: () => navigation.navigate("Paste", { id }),
      },
      wishCount > 0 && {
        label: "Copy as text",
        icon: "content-copy",
        onPress: () => void copyText(listAsText(list), "List"),
      },
      wishCount > 1 && {
        label: "Reorder wishes",
        icon: "sort",
        onPress: () => navigation.navigate("Reorder", { id }),
      },
      isMaker &&
        list.holders.length < LIMITS.holdersPerList && {
          label: `Add a co-${role}`,
          icon: "account-heart-outline",
          onPress: () => navigation.navigate("AddHolder", { id }),
        },
      (!eventDate || hasPassed(eventDate)) && {
        label: "Next occasion",
        icon: "calendar-refresh-outline",
        onPress: () => navigation.navigate("NextOccasion", { id }),
      },
    ]
  }

  function openMenu(): void {
    const isOnRoster = list.role === "owner" || list.isOnRoster
    showMenu(list.title, [
      ...(canEdit ? editing() : []),
      !canEdit && {
        label: "Who is on this list",
        icon: "account-multiple-outline",
        onPress: openPeople,
      },
      isMaker && {
        label: "Delete list",
        icon: "trash-can-outline",
        isDanger: true,
        onPress: () => discardList(list),
      },
      !isMaker &&
        isOnRoster && {
          label: "Leave list",
          icon: "logout",
          isDanger: true,
          onPress: () => leaveList(list),
        },
    ])
  }

  return (
    <>
      {canEdit && (
        <Button isCompact label="Share" look="tonal" onPress={openPeople} />
      )}
      <IconButton icon="dots-vertical" label="List menu" onPress={openMenu} />
    </>
  )
}
