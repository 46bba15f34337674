import { CLOSE_CODES, type Topic } from "@wishlist/contract"
import type { Logger } from "pino"
import type { EventFields } from "../../application/json-results"
import {
  planDeliveries,
  scopeOfTopic,
  type Announcement,
  type Delivery,
} from "../../application/live"
import type { Database } from "../../application/ports"
import type { Listener } from "./listener"

function topicsOf(
  { type, scope }: Announcement,
  { itemId }: EventFields
): Topic[] {
  switch (type) {
    case "claim.changed":
    case "item.changed":
      return [`list:${scope}`, `item:${itemId}`]
    case "comment.added":
      return [`item:${itemId}`]
    case "exchange.changed":
      return [`exchange:${scope}`]
    case "group.changed":
      return [`group:${scope}`]
    case "access.changed":
    case "notification.added":
      return [`inbox:${scope}`]
    default:
      return [`list:${scope}`]
  }
}

class Index {
  private readonly sets = new Map<string, Set<Listener>>()

  get(key: string): Listener[] {
    return [...(this.sets.get(key) ?? [])]
  }

  has(key: string): boolean {
    return this.sets.has(key)
  }

  add(key: string, listener: Listener): void {
    this.sets.set(
      key,
      (this.sets.get(key) ?? new Set<Listener>()).add(listener)
    )
  }

  delete(key: string, listener: Listener): void {
    const set = this.sets.get(key)
    if (set?.delete(listener) && set.size === 0) this.sets.delete(key)
  }
}

/** Knows who listens to what. The database says, for each event, who may hear it. */
export class Hub {
  private readonly listeners = new Set<Listener>()
  private readonly byScope = new Index()
  private readonly bySession = new Index()
  private readonly byProfile = new Index()
  /** Per scope, so that one list's events arrive in order. */
  private readonly queues = new Map<
    string,
    Map<string | symbol, Announcement>
  >()

  constructor(
    private readonly database: Database,
    private readonly log: Logger
  ) {}

  get size(): number {
    return this.listeners.size
  }

  socketsOf(profileId: string): Listener[] {
    return this.byProfile.get(profileId)
  }

  add(listener: Listener): void {
    this.listeners.add(listener)
    this.bySession.add(listener.sessionId, listener)
    this.byProfile.add(listener.profileId, listener)
  }

  remove(listener: Listener): void {
    this.listeners.delete(listener)
    this.bySession.delete(listener.sessionId, listener)
    this.byProfile.delete(listener.profileId, listener)
    for (const scope of listener.topics.values())
      this.byScope.delete(scope, listener)
    listener.topics.clear()
  }

  subscribe(listener: Listener, topic: Topic, scope: string): void {
    // It may have closed while the database checked the topic.
    if (!this.listeners.has(listener)) return
    listener.topics.set(topic, scope)
    this.byScope.add(scope, listener)
  }

  unsubscribe(listener: Listener, topic: Topic): void {
    const scope = listener.topics.get(topic)
    listener.topics.delete(topic)
    if (scope && listener.topicsIn(scope).length === 0)
      this.byScope.delete(scope, listener)
  }

  /** Clients reconnect and refetch, which covers whatever they missed. */
  restartAll(): void {
    this.close([...this.listeners], CLOSE_CODES.restart)
  }

  close(listeners: Listener[], code: number): void {
    for (const listener of listeners) {
      this.remove(listener)
      listener.socket.close(code)
    }
  }

  announce(announcement: Announcement): void {
    const { type, scope, subject, isHidden, onlyFor } = announcement
    if (type === "session.ended")
      return this.close(this.bySession.get(scope), CLOSE_CODES.signedOut)
    if (!this.byScope.has(scope)) return

    // An event carries the state at sending, so waiting twins can merge. The
    // owner's never do: their number would then depend on how busy givers are.
    const key = isHidden ? `${type} ${subject} ${onlyFor}` : Symbol()
    const queue = this.queues.get(scope)
    if (queue) queue.set(key, announcement)
    else void this.drain(scope, new Map([[key, announcement]]))
  }

  private async drain(
    scope: string,
    queue: Map<string | symbol, Announcement>
  ): Promise<void> {
    this.queues.set(scope, queue)
    for (const [key, announcement] of queue) {
      queue.delete(key)
      const listeners = this.byScope.get(scope)
      try {
        if (announcement.type === "topics.changed")
          await this.checkTopics(announcement, listeners)
        else await this.deliver(announcement, listeners)
      } catch (err) {
        this.log.warn({ err }, "an event could not be delivered")
        this.close(listeners, CLOSE_CODES.restart)
      }
    }
    this.queues.delete(scope)
  }

  /** A new owner keeps the list, and loses the topics of its suggestions. */
  private async checkTopics(
    { scope, onlyFor }: Announcement,
    listeners: Listener[]
  ): Promise<void> {
    for (const listener of listeners) {
      if (listener.profileId !== onlyFor) continue
      for (const topic of listener.topicsIn(scope)) {
        if (!(await scopeOfTopic(listener.caller, topic)))
          this.deny(listener, topic)
      }
    }
  }

  private async deliver(
    announcement: Announcement,
    listeners: Listener[]
  ): Promise<void> {
    if (listeners.length === 0) return
    const deliveries = await planDeliveries(
      this.database,
      announcement,
      listeners
    )
    const locked = new Set(listeners)
    for (const delivery of deliveries) {
      for (const listener of delivery.listeners) locked.delete(listener)
      this.send(announcement, delivery)
    }
    for (const listener of locked) {
      for (const topic of listener.topicsIn(announcement.scope))
        this.deny(listener, topic)
    }
  }

  private send(
    announcement: Announcement,
    { listeners, fields }: Delivery<Listener>
  ): void {
    if (!fields) return
    for (const topic of topicsOf(announcement, fields)) {
      const frame = Buffer.from(
        JSON.stringify({ type: announcement.type, topic, ...fields })
      )
      const isGone = fields.item === null && topic.startsWith("item:")
      for (const listener of listeners) {
        if (!listener.topics.has(topic)) continue
        listener.sendEncoded(frame)
        if (isGone) this.deny(listener, topic)
      }
    }
  }

  private deny(listener: Listener, topic: Topic): void {
    this.unsubscribe(listener, topic)
    listener.send({ type: "denied", topic })
  }
}
