import type { ServerFrame } from "@wishlist/contract"
import { keys, OVERVIEWS } from "@/api/cache/keys"
import { refresh, refreshWhere } from "@/api/cache/query-client"
import { dropItem, storeItem, storeMessage } from "@/api/cache/updates"
import { pushService } from "@/api/push/push-service"
import { checkAccess } from "@/api/rest/access"
import { live } from "./live-connection"

function catchUp(): void {
  void checkAccess()
  for (const key of [keys.inbox, ...OVERVIEWS]) void refresh(key)
}

export function applyFrame(frame: ServerFrame, wasAwaited: boolean): void {
  switch (frame.type) {
    // A new subscription refetches what it may have missed, and a denied one learns why.
    case "subscribed":
    case "denied": {
      const [kind, id] = frame.topic.split(":")
      if (kind === "inbox") return catchUp()
      return void refreshWhere({
        queryKey: [kind, id],
        predicate: ({ queryKey }) => !wasAwaited || queryKey.length > 2,
      })
    }
    case "access.changed":
      live.retryDenied()
      void refresh(["group"])
      return catchUp()
    case "claim.changed":
    case "item.changed":
      return frame.item
        ? storeItem(frame.item)
        : dropItem(frame.listId, frame.itemId)
    case "comment.added":
      return storeMessage("item", frame.itemId, frame.message)
    case "chat.message":
      return storeMessage("list", frame.listId, frame.message)
    case "member.joined":
      return void refresh(keys.members(frame.listId))
    case "list.changed":
      void refresh(["item"])
      return void refresh(keys.list(frame.listId))
    case "group.changed":
      return void refresh(keys.group(frame.groupId))
    case "exchange.changed":
      return void refresh(keys.exchange(frame.exchangeId))
    case "notification.added":
      return void pushService.send(
        frame.topic.slice("inbox:".length),
        frame.notification
      )
  }
}
