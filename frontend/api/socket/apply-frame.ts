import type { ServerFrame } from "@wishlist/contract"
import { keys, OVERVIEWS } from "@/api/cache/keys"
import { refresh } from "@/api/cache/query-client"
import { dropItem, storeItem, storeMessage } from "@/api/cache/updates"
import { pushService } from "@/api/push/push-service"

export function applyFrame(frame: ServerFrame): void {
  switch (frame.type) {
    // A new subscription refetches what it may have missed, and a denied one learns why.
    case "subscribed":
    case "denied": {
      const [kind, id] = frame.topic.split(":")
      const missed =
        kind === "inbox" ? [keys.inbox, ...OVERVIEWS] : [[kind, id]]
      return missed.forEach((key) => void refresh(key))
    }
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
    case "exchange.changed":
      return void refresh(keys.exchange(frame.exchangeId))
    case "notification.added":
      return void pushService.send(
        frame.topic.slice("inbox:".length),
        frame.notification
      )
  }
}
