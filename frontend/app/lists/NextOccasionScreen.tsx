import type { ListDetail, OwnerItem } from "@wishlist/contract"
import type { ReactElement } from "react"
import { useController, useFormState } from "react-hook-form"
import { Block } from "@/components/Block"
import { BottomBar } from "@/components/BottomBar"
import { Icon } from "@/components/Icon"
import { ItemList } from "@/components/ItemList"
import { Loaded } from "@/components/Loaded"
import { Problem } from "@/components/Problem"
import { Row } from "@/components/Row"
import { StackScreen } from "@/components/StackScreen"
import { SubmitButton } from "@/components/SubmitButton"
import { TextField } from "@/components/TextField"
import { Words } from "@/components/Words"
import { useColors } from "@/hooks/useColors"
import { useExit, useLeaveGuard } from "@/hooks/useLeaveGuard"
import { useNextOccasionEditor } from "@/hooks/useListEditor"
import { useKnownList } from "@/hooks/useLists"
import { openWishes } from "@/utils/describeList"
import type { ScreenFor } from "../routes"
import { OccasionFields } from "./OccasionFields"

type NextOccasionProps = {
  list: ListDetail
  isLeaving: boolean
  onSaved(): void
}

/** Not a Form, which would draw each of up to 1,000 wishes. It shows nothing that givers did, also to a keeper. */
function NextOccasion({
  list,
  isLeaving,
  onSaved,
}: NextOccasionProps): ReactElement {
  const colors = useColors()
  const editor = useNextOccasionEditor(list, onSaved)
  const { control } = editor.form
  const { field } = useController({ control, name: "receivedItemIds" })
  const { isDirty, errors } = useFormState({ control })
  useLeaveGuard(isDirty && !isLeaving)
  const ticked = field.value ?? []

  function renderRow({ id, title }: OwnerItem): ReactElement {
    const isTicked = ticked.includes(id)
    return (
      <Row
        role="checkbox"
        aria-checked={isTicked}
        title={title}
        leading={
          <Icon
            name={isTicked ? "checkbox-marked" : "checkbox-blank-outline"}
            color={isTicked ? colors.accent : colors.muted}
          />
        }
        onPress={() =>
          field.onChange(
            isTicked ? ticked.filter((other) => other !== id) : [...ticked, id]
          )
        }
      />
    )
  }

  return (
    <>
      <ItemList
        ListHeaderComponent={
          <Block>
            <Words color="muted">
              The list keeps its people and its other wishes. Any reservation
              that was not bought ends, and its giver is told.
            </Words>
            <TextField editor={editor} name="title" label="Title" />
            <OccasionFields editor={editor} />
          </Block>
        }
        sections={[
          {
            title: "What arrived?",
            detail: "What you tick moves to Received.",
            items: openWishes(list),
          },
        ]}
        renderRow={renderRow}
      />
      <BottomBar>
        <Problem
          message={
            (errors.title || errors.eventDate) && "Check the fields at the top."
          }
        />
        <SubmitButton
          editor={editor}
          label="Start next occasion"
          isDone={isLeaving}
        />
      </BottomBar>
    </>
  )
}

export function NextOccasionScreen({
  route,
  navigation,
}: ScreenFor<"NextOccasion">): ReactElement {
  const query = useKnownList(route.params.id)
  const { isLeaving, exit } = useExit()
  return (
    <StackScreen title="Next occasion" fetchedAt={query.dataUpdatedAt}>
      <Loaded query={query}>
        {(list) => (
          <NextOccasion
            list={list}
            isLeaving={isLeaving}
            onSaved={() => exit(navigation.goBack)}
          />
        )}
      </Loaded>
    </StackScreen>
  )
}
