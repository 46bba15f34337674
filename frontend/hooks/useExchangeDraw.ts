import type { Exchange, Exclusion } from "@wishlist/contract"
import { useState } from "react"
import { keys } from "@/api/cache/keys"
import { queryClient } from "@/api/cache/query-client"
import { LOCALE } from "@/api/device/locale"
import { hasCode, messageOf } from "@/api/rest/api-error"
import { api } from "@/api/rest/client"
import { drawObstacles } from "@/utils/drawObstacles"
import { tellApart } from "@/utils/people"
import { useExclusions } from "./useExchanges"
import { useWrite } from "./useWrite"

type Draw = { run(): void; isDrawing: boolean; problem: string | null }

/** A refusal stays on screen until the members or exclusions that caused it change. */
export function useExchangeDraw({ id, members }: Exchange): Draw {
  const { write, isWriting } = useWrite()
  const { exclusions } = useExclusions(id)
  const [refusal, setRefusal] = useState<{ message: string; cause: string }>()
  const causeWith = (pairs?: Exclusion[]): string =>
    JSON.stringify([members.map((member) => member.id), pairs])

  async function draw(): Promise<void> {
    setRefusal(undefined)
    try {
      const drawn = await api.post("/exchanges/{id}/draw", { path: { id } })
      queryClient.setQueryData(keys.exchange(id), drawn)
    } catch (error) {
      if (!hasCode(error, "draw_impossible", "too_few_members")) throw error
      const { data } = await exclusions.refetch()
      const reasons = hasCode(error, "draw_impossible")
        ? drawObstacles(members, data ?? [], tellApart(members, LOCALE))
        : []
      setRefusal({
        message: [messageOf(error), ...reasons].join("\n"),
        cause: causeWith(data),
      })
    }
  }

  return {
    run: () => write(draw),
    isDrawing: isWriting,
    problem:
      refusal?.cause === causeWith(exclusions.data) ? refusal.message : null,
  }
}
