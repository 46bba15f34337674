import type { ReactElement } from "react"
import { DateField } from "@/components/DateField"
import { Form } from "@/components/Form"
import { MoneyField } from "@/components/MoneyField"
import { StackScreen } from "@/components/StackScreen"
import { TextField } from "@/components/TextField"
import { useExchangeEditor } from "@/hooks/useExchangeEditor"
import { useExit } from "@/hooks/useLeaveGuard"
import type { ScreenFor } from "../routes"

export function ExchangeEditorScreen({
  route,
  navigation,
}: ScreenFor<"ExchangeEditor">): ReactElement {
  const { exchange } = route.params
  const { isLeaving, exit } = useExit()
  const editor = useExchangeEditor(exchange, (id) =>
    exit(() =>
      exchange ? navigation.goBack() : navigation.replace("Exchange", { id })
    )
  )
  return (
    <StackScreen title={exchange ? "Edit exchange" : "New exchange"}>
      <Form editor={editor} isLeaving={isLeaving}>
        <TextField
          autoFocus={!exchange}
          editor={editor}
          name="name"
          label="Name"
          placeholder="Family Christmas"
        />
        <MoneyField editor={editor} name="budget" label="Budget" />
        <DateField editor={editor} name="exchangeDate" label="Exchange date" />
      </Form>
    </StackScreen>
  )
}
