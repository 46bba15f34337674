import type { ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { Loaded } from "@/components/Loaded"
import { StackScreen } from "@/components/StackScreen"
import { useLiveList } from "@/hooks/useLists"
import { describeList } from "@/utils/describeList"
import type { ScreenFor } from "../routes"
import { GiverView } from "./GiverView"
import { ListActions } from "./ListActions"
import { OwnerView } from "./OwnerView"

export function ListScreen({ route }: ScreenFor<"List">): ReactElement {
  const query = useLiveList(route.params.id)
  const { data } = query
  return (
    <StackScreen
      title={data?.title ?? "List"}
      subtitle={data && describeList(data, LOCALE)}
      fetchedAt={query.dataUpdatedAt}
      actions={data && <ListActions list={data} />}
    >
      <Loaded query={query}>
        {(list) =>
          list.role === "owner" ? (
            <OwnerView list={list} />
          ) : (
            <GiverView list={list} />
          )
        }
      </Loaded>
    </StackScreen>
  )
}
