import { randomInt } from "node:crypto"

const RANDOM_TRIES = 1000
const NOBODY = -1

/** A whole number from 0 up to, but not including, `bound`. */
export type RandomBelow = (bound: number) => number
export type MayGive = (giver: number, receiver: number) => boolean

/** A Fisher–Yates shuffle that gives up at the first place that `accepts` refuses. */
function shuffle(
  size: number,
  random: RandomBelow,
  accepts: MayGive = () => true
): number[] | null {
  const order = Array.from({ length: size }, (_, index) => index)
  for (let place = 0; place < size; place++) {
    const pick = place + random(size - place)
    const picked = order[pick]!
    if (!accepts(place, picked)) return null
    order[pick] = order[place]!
    order[place] = picked
  }
  return order
}

/**
 * Backtracking along augmenting paths: a giver whose receivers are all taken
 * asks one of their givers to choose again. If that fails for one giver, no
 * draw exists.
 */
function search(
  size: number,
  mayGive: MayGive,
  random: RandomBelow
): number[] | null {
  const choices = Array.from({ length: size }, (_, giver) =>
    shuffle(size, random)!.filter((receiver) => mayGive(giver, receiver))
  )
  const giverOf = new Array<number>(size).fill(NOBODY)

  function place(giver: number, asked: Uint8Array): boolean {
    const receiver =
      choices[giver]!.find((choice) => giverOf[choice] === NOBODY) ??
      choices[giver]!.find((choice) => {
        if (asked[choice]) return false
        asked[choice] = 1
        return place(giverOf[choice]!, asked)
      })
    if (receiver === undefined) return false
    giverOf[receiver] = giver
    return true
  }

  for (const giver of shuffle(size, random)!) {
    if (!place(giver, new Uint8Array(size))) return null
  }
  const receiverOf = new Array<number>(size)
  giverOf.forEach((giver, receiver) => (receiverOf[giver] = receiver))
  return receiverOf
}

/**
 * The receiver of each member, by index, or null if no draw exists. Random
 * tries come first, since they make every valid draw equally likely.
 */
export function drawNames(
  size: number,
  isExcluded: MayGive,
  random: RandomBelow = randomInt
): number[] | null {
  const mayGive: MayGive = (giver, receiver) =>
    giver !== receiver && !isExcluded(giver, receiver)
  for (let tries = 0; tries < RANDOM_TRIES; tries++) {
    const receivers = shuffle(size, random, mayGive)
    if (receivers) return receivers
  }
  return search(size, mayGive, random)
}
