import { tidyLine } from "@wishlist/contract"
import { memo, type ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { Row } from "@/components/Row"
import { Words } from "@/components/Words"
import { useColors } from "@/hooks/useColors"
import { formatMoney } from "@/utils/money"
import { dotted, hostOf } from "@/utils/words"
import { Correction } from "./Correction"
import type { PreviewRow } from "./previewRows"
import type { Preview } from "./usePreview"

type PastedWishProps = Omit<Preview, "rows"> & {
  row: PreviewRow
  isOpen: boolean
  isLocked: boolean
  onOpen(key: string | null): void
}

function factsOf({ form, fields }: PreviewRow): string {
  if (!fields)
    return dotted(form.price && `${form.price} ${form.currency}`, form.url)
  return dotted(
    fields.price && formatMoney(fields.price, fields.currency!, LOCALE),
    form.quantity > 1 && `${form.quantity} wanted`,
    fields.url && hostOf(fields.url),
    fields.note && `Note: ${tidyLine(fields.note)}`
  )
}

export const PastedWish = memo(function PastedWish({
  row,
  isOpen,
  isLocked,
  onOpen,
  toggle,
  correct,
}: PastedWishProps): ReactElement {
  const colors = useColors()
  const { line, isTicked, problem, doubt, remark } = row
  const title = row.form.title.trim() || "No title"
  const warning = problem ?? (doubt && !isTicked ? `${doubt}.` : remark)
  return (
    <>
      <Row
        testID="pasted"
        role="checkbox"
        aria-checked={isTicked}
        title={title}
        titleColor={isTicked ? undefined : "muted"}
        detail={factsOf(row)}
        leading={
          <Icon
            name={isTicked ? "checkbox-marked" : "checkbox-blank-outline"}
            color={isTicked ? colors.accent : colors.muted}
          />
        }
        trailing={
          <IconButton
            icon={isOpen ? "chevron-up" : "pencil-outline"}
            label={`Correct ${title}`}
            isDisabled={isLocked}
            onPress={() => onOpen(isOpen ? null : row.key)}
          />
        }
        onPress={() =>
          isLocked || (problem && !isTicked ? onOpen(row.key) : toggle(row))
        }
      >
        {!!warning && (
          <Words kind="detail" color={problem ? "danger" : "amber"}>
            Line {line}: {warning}
          </Words>
        )}
      </Row>
      {isOpen && !isLocked && (
        <Correction
          form={row.form}
          onChange={(form) => correct(row, form)}
          onDone={() => onOpen(null)}
        />
      )}
    </>
  )
})
