import { Refusal } from "../domain/refusal"
import { hashSecret } from "../domain/secrets"
import type { Services } from "./ports"

const MINUTE = 60
const HOUR = 60 * MINUTE

// These windows are no longer than a link's life, so whoever is refused has a live one in their mailbox.
const ALREADY_MAILED = {
  seconds: 10 * MINUTE,
  message:
    "E-mails to this address were sent minutes ago. Open the link in the newest one.",
}

type Throttle = { tries: number; seconds: number; message?: string }

/** Per client, these leave room for a wedding party on one network. */
const THROTTLES = {
  mailsPerClientAndAddress: { tries: 5, ...ALREADY_MAILED },
  mailsPerAddress: { tries: 50, ...ALREADY_MAILED },
  mailsPerClient: { tries: 500, seconds: HOUR },
  codesPerAddress: { tries: 30, seconds: 24 * HOUR },
  guessesPerClient: { tries: 500, seconds: HOUR },
  socialPerClient: { tries: 1500, seconds: HOUR },
  invitesPerAccount: { tries: 20, seconds: 10 * MINUTE },
  invitesPerClient: { tries: 100, seconds: 10 * MINUTE },
} satisfies Record<string, Throttle>

type Name = keyof typeof THROTTLES
type GiveBack = () => Promise<void>

/** Who is trying, for each throttle that applies. */
export type Counted = Partial<Record<Name, string>>

/**
 * Counts a try, in the database so that it holds across processes, and returns a
 * function that gives it back. Counting first leaves no gap for parallel tries.
 */
export async function countIfRoom(
  { database, rateLimitScale }: Services,
  name: Name,
  who: string
): Promise<GiveBack | null> {
  const { tries, seconds } = THROTTLES[name]
  const key = hashSecret(`${name} ${who}`)
  const count = (step: number): Promise<number> =>
    database.call("count_try", key, step, seconds)
  const giveBack: GiveBack = async () => void (await count(-1))

  if ((await count(1)) <= Math.ceil(tries * rateLimitScale)) return giveBack
  await giveBack()
  return null
}

/** Counts against all of the throttles, or refuses and counts against none. */
export async function countTry(
  services: Services,
  counted: Counted
): Promise<GiveBack> {
  const taken: GiveBack[] = []
  async function giveAllBack(): Promise<void> {
    for (const giveBack of taken) await giveBack()
  }

  for (const [name, who] of Object.entries(counted) as [Name, string][]) {
    const giveBack = await countIfRoom(services, name, who)
    if (!giveBack) {
      await giveAllBack()
      const { message }: Throttle = THROTTLES[name]
      throw new Refusal("too_often", message)
    }
    taken.push(giveBack)
  }
  return giveAllBack
}
