import { useNavigation } from "@react-navigation/native"
import type { ListSummary } from "@wishlist/contract"
import { memo, type ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { Initial } from "@/components/Initial"
import { Pill } from "@/components/Pill"
import { Row } from "@/components/Row"
import { RowIcon } from "@/components/RowIcon"
import { Words } from "@/components/Words"
import { Wrap } from "@/components/Wrap"
import { OCCASION_ICONS } from "@/constants/labels"
import { rowOfList } from "@/utils/describeList"
import { recipientOf } from "@/utils/people"
import { counted, dotted } from "@/utils/words"
import { GivingProgress } from "./GivingProgress"

type ListRowProps = { list: ListSummary }

export const ListRow = memo(function ListRow({
  list,
}: ListRowProps): ReactElement {
  const navigation = useNavigation()
  const { title, detail } = rowOfList(list, LOCALE)
  const items = counted(list.itemCount, "item")
  const shared = {
    testID: "list",
    title,
    onPress: () => navigation.navigate("List", { id: list.id }),
  }

  if (list.role === "owner") {
    return (
      <Row
        {...shared}
        detail={dotted(detail, items)}
        leading={<RowIcon name={OCCASION_ICONS[list.occasion]} />}
      />
    )
  }
  return (
    <Row
      {...shared}
      detail={detail}
      leading={<Initial name={recipientOf(list)} />}
    >
      <Wrap>
        <Words kind="detail">
          {dotted(items, list.takenCount > 0 && `${list.takenCount} taken`)}
        </Words>
        {list.hasMyGift && (
          <Pill label="You have a gift" tone="green" icon="gift" />
        )}
      </Wrap>
      {list.itemCount > 0 && <GivingProgress {...list} />}
    </Row>
  )
})
