import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { AddButton } from "@/components/AddButton"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { ItemList } from "@/components/ItemList"
import { Loaded } from "@/components/Loaded"
import { Pill } from "@/components/Pill"
import { Row } from "@/components/Row"
import { Screen } from "@/components/Screen"
import { useExchanges } from "@/hooks/useExchanges"
import { describeExchange, EXCHANGE_BADGES } from "@/utils/describeExchange"
import { JoinButton } from "../invites/JoinButton"

export function ExchangesScreen(): ReactElement {
  const navigation = useNavigation()
  const query = useExchanges()
  const start = (): void => navigation.navigate("ExchangeEditor", {})

  return (
    <Screen
      isTab
      title="Exchanges"
      fetchedAt={query.dataUpdatedAt}
      actions={<JoinButton />}
    >
      <Loaded query={query}>
        {(exchanges) => (
          <>
            <ItemList
              items={exchanges}
              renderRow={(exchange) => (
                <Row
                  title={exchange.name}
                  detail={describeExchange(exchange, LOCALE)}
                  accessory={<Pill {...EXCHANGE_BADGES[exchange.state]} />}
                  onPress={() =>
                    navigation.navigate("Exchange", { id: exchange.id })
                  }
                />
              )}
              ListEmptyComponent={
                <EmptyState
                  icon="account-switch-outline"
                  title="No exchanges yet"
                  message="Everyone draws one name in secret and gives one gift, within a budget."
                >
                  <Button label="Start a gift exchange" onPress={start} />
                </EmptyState>
              }
            />
            {exchanges.length > 0 && (
              <AddButton label="Start a gift exchange" onPress={start} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  )
}
