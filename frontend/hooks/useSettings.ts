import type { NotificationSettings } from "@wishlist/contract"
import { useState } from "react"
import { endSession } from "@/api/auth/session"
import { askFirst } from "@/api/overlays"
import { api } from "@/api/rest/client"
import { describeHeirs } from "@/utils/describeHeirs"
import { useLists } from "./useLists"
import { changeProfile, useMyId } from "./useProfile"
import { useWrite } from "./useWrite"

type Switches = Partial<NotificationSettings>

/** A switch moves at once, and falls back to what the server has if its change fails. */
export function useSwitches(): {
  unsaved: Switches
  flip(change: Switches): void
} {
  const { writeInTurn } = useWrite()
  const [waiting, setWaiting] = useState<Switches[]>([])
  return {
    unsaved: Object.assign({}, ...waiting),
    flip(notifications) {
      setWaiting((before) => [...before, notifications])
      writeInTurn(() =>
        changeProfile({ notifications }).finally(() =>
          setWaiting((before) => before.slice(1))
        )
      )
    },
  }
}

export function useDeleteAccount(): () => void {
  const { write } = useWrite()
  const heirs = describeHeirs(useLists().data ?? [], useMyId())
  return () =>
    askFirst(
      {
        title: "Delete your account?",
        message: [
          "Your lists, the exchanges you organize and your reservations are deleted for good. Your comments stay, as “Former member”, and so does a list that you hold with someone else.",
          ...heirs,
        ].join("\n"),
        confirmLabel: "Delete account",
        isDanger: true,
      },
      () => write(() => api.delete("/me").then(() => endSession()))
    )
}
