// Written by `npm run generate`, from the functions in backend/sql/.

import type { JsonOf } from "./json-results"

type Maybe<T> = T | null | undefined

export type Routines = {
  accept_invite(
    theCode: Maybe<string>,
    maxOnList: Maybe<number>,
    maxInExchange: Maybe<number>
  ): JsonOf<"accept_invite">
  act_as(tokenHash: Maybe<string>): string
  become(profile: Maybe<string>): boolean
  byline_json(
    key: Maybe<string>,
    author: Maybe<string>,
    isSecret: Maybe<boolean>,
    rosterName: Maybe<string>
  ): string
  change_claim(
    claimId: Maybe<string>,
    newQty: Maybe<number>,
    newStatus: Maybe<"reserved" | "purchased">
  ): string
  claim_item(
    item: Maybe<string>,
    newQty: Maybe<number>,
    newStatus: Maybe<"reserved" | "purchased">
  ): JsonOf<"claim_item">
  close_exchange(exchange: Maybe<string>): void
  count_try(
    theKey: Maybe<string>,
    step: Maybe<number>,
    seconds: Maybe<number>
  ): number
  delete_account(): void
  deliveries(
    type: Maybe<string>,
    scope: Maybe<string>,
    subject: Maybe<string>,
    isHidden: Maybe<boolean>,
    onlyFor: Maybe<string>,
    listeners: Maybe<string[]>
  ): JsonOf<"deliveries">
  event_json(
    type: Maybe<string>,
    scope: Maybe<string>,
    subject: Maybe<string>
  ): JsonOf<"event_json">
  history_json(item: Maybe<string>): string
  is_mine(author: Maybe<string>, isSecret: Maybe<boolean>): boolean
  is_my_alias(author: Maybe<string>): boolean
  item_json(item: Maybe<string>): string
  joined_target(theCode: Maybe<string>): JsonOf<"joined_target">
  link_list(exchange: Maybe<string>, list: Maybe<string>): void
  list_json(list: Maybe<string>): string
  lock_exchange(
    exchange: Maybe<string>,
    asOrganizer: Maybe<boolean>,
    allowed: Maybe<("open" | "drawn" | "closed")[]>
  ): string
  lock_list(list: Maybe<string>): void
  me(): string
  my_claims_json(): string
  nudge_receiver(exchange: Maybe<string>): void
  person_json(
    author: Maybe<string>,
    isSecret: Maybe<boolean>,
    rosterName: Maybe<string>
  ): string
  preview_invite(theCode: Maybe<string>): JsonOf<"preview_invite">
  record_mail(profile: Maybe<string>, entryIds: Maybe<string[]>): void
  redeem_identity(
    theNonce: Maybe<string>,
    theIssuer: Maybe<string>,
    theSubject: Maybe<string>,
    verifiedEmail: Maybe<string>,
    tokenHash: Maybe<string>,
    maySignUp: Maybe<boolean>
  ): void
  redeem_sign_in_code(
    address: Maybe<string>,
    guessHash: Maybe<string>,
    tokenHash: Maybe<string>,
    maySignUp: Maybe<boolean>
  ): boolean
  redeem_sign_in_link(
    address: Maybe<string>,
    theLink: Maybe<string>,
    tokenHash: Maybe<string>,
    maySignUp: Maybe<boolean>
  ): void
  refuse(code: Maybe<string>): void
  release_claim(claimId: Maybe<string>): void
  remove_exchange_member(exchange: Maybe<string>, member: Maybe<string>): void
  remove_item(item: Maybe<string>): void
  reset_draw(exchange: Maybe<string>): void
  save_draw(
    exchange: Maybe<string>,
    givers: Maybe<string[]>,
    receivers: Maybe<string[]>
  ): void
  session_profile(theHash: Maybe<string>): string
  set_exclusions(
    exchange: Maybe<string>,
    givers: Maybe<string[]>,
    receivers: Maybe<string[]>
  ): void
  stop_mail(token: Maybe<string>): boolean
  store_nonce(theHash: Maybe<string>): void
  store_sign_in_mail(
    address: Maybe<string>,
    theCode: Maybe<string>,
    theLink: Maybe<string>
  ): void
  sweep_expired(): void
  take_mail_turns(
    afterProfile: Maybe<string>,
    atMost: Maybe<number>
  ): JsonOf<"take_mail_turns">
  topic_scope(kind: Maybe<string>, subject: Maybe<string>): string
}
