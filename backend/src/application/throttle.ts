import { Refusal } from "../domain/refusal"
import { hashSecret } from "../domain/secrets"
import type { Services } from "./ports"

const MINUTE = 60
const HOUR = 60 * MINUTE

/** Per client, these leave room for a wedding party on one network. */
const THROTTLES = {
  codesPerAddress: { tries: 5, seconds: 10 * MINUTE },
  dailyCodesPerAddress: { tries: 30, seconds: 24 * HOUR },
  codesPerClient: { tries: 500, seconds: HOUR },
  guessesPerAddress: { tries: 30, seconds: 10 * MINUTE },
  guessesPerClient: { tries: 500, seconds: HOUR },
  socialPerClient: { tries: 1500, seconds: HOUR },
  invitesPerAccount: { tries: 20, seconds: 10 * MINUTE },
  invitesPerClient: { tries: 100, seconds: 10 * MINUTE },
} as const

/** Who is trying, for each throttle that applies. */
export type Counted = Partial<Record<keyof typeof THROTTLES, string>>

/**
 * Counts a try, in the database so that it holds across processes, and returns
 * a function that gives it back. Counting first leaves no gap for parallel tries.
 */
export async function countTry(
  { database, rateLimitScale }: Services,
  counted: Counted
): Promise<() => Promise<void>> {
  const taken: { key: string; seconds: number }[] = []
  async function giveBack(): Promise<void> {
    for (const { key, seconds } of taken) {
      await database.call("count_try", key, -1, seconds)
    }
  }

  for (const [name, who] of Object.entries(counted)) {
    const { tries, seconds } = THROTTLES[name as keyof Counted]
    const key = hashSecret(`${name} ${who}`)
    const hits = await database.call("count_try", key, 1, seconds)
    taken.push({ key, seconds })
    if (hits > Math.ceil(tries * rateLimitScale)) {
      await giveBack()
      throw new Refusal("too_often")
    }
  }
  return giveBack
}
