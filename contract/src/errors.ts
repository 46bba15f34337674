/** Every way the API refuses, with a message that is fit to show to a person. */
export const ERRORS = {
  invalid_input: [400, "Some of that is not valid. Check it and try again."],
  invalid_image: [
    400,
    "That file is not a photo. Choose a JPEG, PNG, WebP or HEIC image.",
  ],
  address_unsupported: [
    400,
    "The mail server cannot send to an address with such letters. Use another address.",
  ],
  not_a_member: [400, "Exclusions can only name members of the exchange."],
  signed_out: [401, "Sign in to continue."],
  wrong_code: [
    401,
    "That code is wrong or has expired. Check it, or ask for a new one.",
  ],
  link_invalid: [
    401,
    "That sign-in link has been used or has expired. Ask for a new one.",
  ],
  provider_refused: [401, "That sign-in could not be confirmed. Try again."],
  email_unverified: [
    401,
    "That account has no confirmed e-mail address. Sign in with an e-mail code instead.",
  ],
  sign_up_closed: [
    403,
    "New accounts need an invite here. Open the link that you were sent, or ask for one.",
  ],
  givers_only: [403, "This is hidden from you to keep the surprise."],
  never_a_giver: [
    403,
    "This list is, or was, for you. It stays hidden to keep the surprise.",
  ],
  owner_only: [403, "Only the list's owner or keeper can do that."],
  maker_only: [403, "Only the person who made the list can do that."],
  founder_only: [403, "Only the group's founder can do that."],
  author_only: [403, "Only the person who added this can change it."],
  organizer_only: [403, "Only the organizer can do that."],
  owner_cannot_leave: [
    403,
    "You cannot leave your own list. Delete it instead.",
  ],
  founder_cannot_leave: [
    403,
    "You cannot leave a group that you started. Delete it instead.",
  ],
  organizer_cannot_leave: [403, "The organizer cannot leave the exchange."],
  not_found: [404, "This does not exist, or is not shared with you."],
  already_reserved: [409, "Already reserved"],
  undo_purchase_first: [409, "Undo the purchase before you release it."],
  item_removed: [409, "This gift was removed from the list."],
  item_received: [409, "This gift has already been received."],
  still_to_buy: [
    409,
    "Only a removed wish, or a purchase for a past occasion, can be cleared.",
  ],
  kept_list: [409, "A list for someone else cannot be linked to an exchange."],
  key_reused: [409, "That was already saved, with other details."],
  order_outdated: [409, "The list has changed. Try the move again."],
  limit_reached: [409, "The limit has been reached."],
  photo_quota: [
    409,
    "Your photos have used up their space. Remove some to add another.",
  ],
  group_full: [
    409,
    "This group is full. Ask whoever invited you to make room.",
  ],
  exchange_drawn: [
    409,
    "Names have been drawn. The organizer has to reset the draw first.",
  ],
  exchange_not_drawn: [409, "Names have not been drawn yet."],
  exchange_closed: [409, "This exchange is closed."],
  too_few_members: [
    409,
    "A draw needs at least 3 members. Invite more people.",
  ],
  nothing_to_nudge: [409, "There is no list to wait for."],
  invite_invalid: [410, "Invite no longer valid"],
  too_large: [413, "That is too large. Send something smaller."],
  draw_impossible: [422, "Exclusions make a draw impossible"],
  too_often: [429, "Too many tries. Wait a few minutes and try again."],
  already_nudged: [429, "You can nudge once a day. Try again tomorrow."],
  server_fault: [500, "Something went wrong on the server. Try again."],
  unavailable: [503, "The server is not available right now. Try again soon."],
  storage_low: [
    503,
    "The server is short of disk space, so it takes no photos for now. Tell whoever runs it.",
  ],
  mail_failed: [503, "The e-mail could not be sent. Try again in a moment."],
  provider_unreachable: [
    503,
    "The sign-in provider did not answer. Try again, or use an e-mail code.",
  ],
} as const satisfies Record<string, readonly [status: number, message: string]>

export type ErrorCode = keyof typeof ERRORS
