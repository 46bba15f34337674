// Written by `npm run generate`, from the functions in backend/sql/.

import type { JsonOf } from "./json-results"

type Maybe<T> = T | null | undefined

export type Routines = {
  accept_invite(
    theCode: Maybe<string>,
    skippedLists: Maybe<string[]>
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
  claim_json(claimId: Maybe<string>): string
  clear_claim(claimId: Maybe<string>): void
  close_exchange(exchange: Maybe<string>): void
  close_occasion(list: Maybe<string>): void
  count_try(
    theKey: Maybe<string>,
    step: Maybe<number>,
    seconds: Maybe<number>
  ): number
  create_list(
    title: Maybe<string>,
    occasion: Maybe<"birthday" | "holiday" | "wedding" | "other">,
    eventDate: Maybe<string>,
    note: Maybe<string>,
    forName: Maybe<string>
  ): string
  delete_account(): void
  delete_exchange(exchange: Maybe<string>): void
  delete_group(theGroup: Maybe<string>): void
  deliveries(
    type: Maybe<string>,
    scope: Maybe<string>,
    subject: Maybe<string>,
    isHidden: Maybe<boolean>,
    onlyFor: Maybe<string>,
    listeners: Maybe<string[]>
  ): JsonOf<"deliveries">
  dismiss_lapse(item: Maybe<string>): void
  draw_json_fields(list: Maybe<string>): string
  event_json(
    type: Maybe<string>,
    scope: Maybe<string>,
    subject: Maybe<string>
  ): JsonOf<"event_json">
  flag_json(key: Maybe<string>, isSet: Maybe<boolean>): string
  giver_flags_json(
    isSuggestion: Maybe<boolean>,
    isRemoved: Maybe<boolean>,
    isPast: Maybe<boolean>
  ): string
  history_json(item: Maybe<string>): string
  hold_account(): void
  hold_as_host(
    theType: Maybe<"list" | "group" | "exchange">,
    target: Maybe<string>
  ): void
  hold_exchange(
    exchange: Maybe<string>,
    asOrganizer: Maybe<boolean>,
    allowed: Maybe<("open" | "drawn" | "closed")[]>
  ): void
  hold_group(theGroup: Maybe<string>, asFounder: Maybe<boolean>): void
  hold_item(
    item: Maybe<string>,
    theNeed: Maybe<"see" | "give" | "edit" | "make">
  ): string
  hold_list(
    list: Maybe<string>,
    theNeed: Maybe<"see" | "give" | "edit" | "make">
  ): "owner" | "keeper" | "participant"
  is_mine(author: Maybe<string>, isSecret: Maybe<boolean>): boolean
  is_my_alias(author: Maybe<string>): boolean
  is_wanted(
    isRemoved: Maybe<boolean>,
    isReceived: Maybe<boolean>,
    isPast: Maybe<boolean>
  ): boolean
  item_json(item: Maybe<string>): string
  item_refusal(
    item: Maybe<string>,
    theNeed: Maybe<"see" | "give" | "edit" | "make">
  ): string
  items_json(list: Maybe<string>, ids: Maybe<string[]>): string
  joined_target(theCode: Maybe<string>): JsonOf<"joined_target">
  kept_lists_behind(theCode: Maybe<string>): JsonOf<"kept_lists_behind">
  link_list(exchange: Maybe<string>, list: Maybe<string>): void
  list_groups_json(list: Maybe<string>): string
  list_json(list: Maybe<string>): string
  list_refusal(
    access: Maybe<string>,
    theNeed: Maybe<"see" | "give" | "edit" | "make">
  ): string
  list_summaries(onlyGroup: Maybe<string>): JsonOf<"list_summaries">
  mark_read(ids: Maybe<string[]>): void
  me(): string
  my_access(list: Maybe<string>): string
  my_access_json(): string
  my_claims_json(): string
  nudge_receiver(exchange: Maybe<string>): void
  person_json(
    author: Maybe<string>,
    isSecret: Maybe<boolean>,
    rosterName: Maybe<string>
  ): string
  preview_invite(theCode: Maybe<string>): JsonOf<"preview_invite">
  promote_member(
    list: Maybe<string>,
    member: Maybe<string>,
    newRole: Maybe<"owner" | "keeper" | "participant">
  ): void
  recall_request(theKey: Maybe<string>): JsonOf<"recall_request">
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
  refuse(code: Maybe<string>, words?: Maybe<string>): void
  refuse_past_limit(
    total: Maybe<number>,
    most: Maybe<number>,
    what: Maybe<string>,
    remedy?: Maybe<string>
  ): void
  refuse_past_photo_quota(mostBytes: Maybe<number>): void
  release_claim(claimId: Maybe<string>): void
  remember_request(
    theKey: Maybe<string>,
    theRequest: Maybe<string>,
    made: Maybe<string[]>
  ): void
  remind_givers(): void
  remove_exchange_member(exchange: Maybe<string>, member: Maybe<string>): void
  remove_group_member(theGroup: Maybe<string>, member: Maybe<string>): void
  remove_item(item: Maybe<string>): void
  remove_member(list: Maybe<string>, member: Maybe<string>): void
  require_exchange(exchange: Maybe<string>, asOrganizer: Maybe<boolean>): void
  require_group(theGroup: Maybe<string>, asFounder: Maybe<boolean>): void
  require_host(
    theType: Maybe<"list" | "group" | "exchange">,
    target: Maybe<string>
  ): void
  require_item(
    item: Maybe<string>,
    theNeed: Maybe<"see" | "give" | "edit" | "make">
  ): void
  require_list(
    list: Maybe<string>,
    theNeed: Maybe<"see" | "give" | "edit" | "make">
  ): "owner" | "keeper" | "participant"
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
  share_list(list: Maybe<string>, theGroup: Maybe<string>): void
  shares_drawn_list(exchange: Maybe<string>): boolean
  shows_after_removal(item: Maybe<string>): boolean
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
  unshare_list(list: Maybe<string>, theGroup: Maybe<string>): void
}
