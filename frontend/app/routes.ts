import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { Exchange, OwnerItem } from "@wishlist/contract"
import type { GroupEditing } from "@/hooks/useGroupEditor"
import type { ListEditing } from "@/hooks/useListEditor"

export type TabRoutes = Record<
  "Lists" | "ToBuy" | "Exchanges" | "Inbox" | "Settings",
  undefined
>

type ById = { id: string }

/** An editor takes what it edits, so that a live change never resets its form. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  List: ById
  ListEditor: ListEditing
  ListPeople: ById
  AddHolder: ById
  NextOccasion: ById
  Group: ById
  GroupEditor: GroupEditing
  GroupInvites: ById
  Reorder: ById
  Paste: ById
  Chat: ById
  Item: ById & { isAtComments?: boolean }
  ItemEditor: { listId: string; isSuggestion: boolean; item?: OwnerItem }
  Join: { code?: string }
  Exchange: ById
  ExchangeEditor: { exchange?: Exchange }
  ExchangeInvites: ById
  Exclusions: ById
  Rename: { displayName: string }
}

export type ScreenFor<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation finds its types here.
    interface RootParamList extends StackRoutes {}
  }
}
