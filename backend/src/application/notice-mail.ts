import { Refusal } from "../domain/refusal"
import type { MailTurn } from "./json-results"
import type { Mail, Services } from "./ports"

export const STOP_MAIL_PATH = "/mail/stop"

// Few enough that the slowest mail server is through before their turns end.
const TURNS_AT_ONCE = 20
const BEFORE_EVERY_ID = "00000000-0000-0000-0000-000000000000"

/** Says nothing of the entries, since a giver may share a mailbox with the owner. */
function noticeMail(publicUrl: string, { email, stopToken }: MailTurn): Mail {
  const unsubscribeUrl = `${publicUrl}${STOP_MAIL_PATH}/${stopToken}`
  return {
    to: email,
    subject: "Something new in Gift Wishlist",
    text: `There is something in your inbox that you have not read:
${publicUrl}/my/inbox

You get at most one such e-mail a day. To stop them:
${unsubscribeUrl}
`,
    unsubscribeUrl,
  }
}

async function wasSent(services: Services, turn: MailTurn): Promise<boolean> {
  try {
    await services.sendMail(noticeMail(services.publicUrl, turn))
  } catch (error) {
    if (error instanceof Refusal) return false
    throw error
  }
  await services.database.call("record_mail", turn.profileId, turn.entryIds)
  return true
}

/** Mails everyone who is due, and returns how many mails went out. */
export async function mailUnreadNotices(
  services: Services,
  stop?: AbortSignal
): Promise<number> {
  let total = 0
  let after = BEFORE_EVERY_ID
  while (!stop?.aborted) {
    const turns = await services.database.call(
      "take_mail_turns",
      after,
      TURNS_AT_ONCE
    )
    const sent = await Promise.all(turns.map((turn) => wasSent(services, turn)))
    // Nobody is left, or the mail server is down and the rest can wait for the next round.
    if (!sent.includes(true)) break
    total += sent.filter(Boolean).length
    after = turns.at(-1)!.profileId
  }
  return total
}

/** False if no mail held this token, or its account is gone. */
export function stopMail(
  { database }: Services,
  token: string
): Promise<boolean> {
  return database.call("stop_mail", token)
}
