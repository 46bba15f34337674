import { useNavigation } from "@react-navigation/native"
import type { ListSummary } from "@wishlist/contract"
import type { ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { Block } from "@/components/Block"
import { EmptyState } from "@/components/EmptyState"
import { ItemList } from "@/components/ItemList"
import { Loaded } from "@/components/Loaded"
import { Row } from "@/components/Row"
import { Screen } from "@/components/Screen"
import { SectionTitle } from "@/components/SectionTitle"
import { Words } from "@/components/Words"
import { useToBuy, type ToBuy } from "@/hooks/useToBuy"
import { formatNearDate } from "@/utils/dates"
import { recipientOf } from "@/utils/people"
import { byRecipient, describeTotals, type Recipient } from "@/utils/toBuy"
import { dotted } from "@/utils/words"
import { ClaimRow } from "./ClaimRow"

function describeDay({
  title,
  eventDate,
}: Pick<ListSummary, "title" | "eventDate">): string {
  return dotted(title, eventDate && formatNearDate(eventDate, LOCALE))
}

function RecipientHeading({ name, lists, gifts }: Recipient): ReactElement {
  const lines = [...lists.map(describeDay), describeTotals(gifts, LOCALE)]
  return <SectionTitle title={`For ${name}`} detail={lines.join("\n").trim()} />
}

function NothingYet({ lists }: { lists: ListSummary[] }): ReactElement | null {
  const navigation = useNavigation()
  if (lists.length === 0) return null
  return (
    <>
      <SectionTitle title="Nothing yet for" />
      {lists.map((list) => (
        <Row
          key={list.id}
          title={recipientOf(list)}
          detail={describeDay(list)}
          onPress={() => navigation.navigate("List", { id: list.id })}
        />
      ))}
    </>
  )
}

function Gifts({ gifts, nothingYetFor }: ToBuy): ReactElement {
  const people = byRecipient(gifts)
  const rows = people.flatMap((person) =>
    person.gifts.map((gift) => ({ id: gift.id, gift, person }))
  )
  const inAll = people.length > 1 && describeTotals(gifts, LOCALE)
  return (
    <ItemList
      items={rows}
      renderRow={({ gift, person }) => (
        <>
          {gift === person.gifts[0] && <RecipientHeading {...person} />}
          <ClaimRow gift={gift} namesList={person.lists.length > 1} />
        </>
      )}
      ListHeaderComponent={
        inAll ? (
          <Block>
            <Words kind="title">{`In all: ${inAll}`}</Words>
          </Block>
        ) : undefined
      }
      ListEmptyComponent={
        <EmptyState
          icon="basket-outline"
          title="Nothing to buy"
          message="Reserve a gift on someone’s list, and it appears here to be ticked off."
        />
      }
      ListFooterComponent={<NothingYet lists={nothingYetFor} />}
    />
  )
}

export function ToBuyScreen(): ReactElement {
  const query = useToBuy()
  return (
    <Screen isTab title="To buy" fetchedAt={query.fetchedAt}>
      <Loaded query={query}>{(toBuy) => <Gifts {...toBuy} />}</Loaded>
    </Screen>
  )
}
