/** For fast-check. SEED and RUNS make a longer search. */
export function searchOptions(runs) {
  return {
    seed: Number(process.env.SEED ?? 20270106),
    numRuns: Number(process.env.RUNS ?? runs),
    endOnFailure: true,
  }
}
