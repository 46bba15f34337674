import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { askFirst } from "@/api/overlays"

/** Asks before typed text is lost. */
export function useLeaveGuard(hasChanges: boolean): void {
  const navigation = useNavigation()
  usePreventRemove(hasChanges, ({ data }) =>
    askFirst(
      {
        title: "Discard your changes?",
        message: "What you entered has not been saved.",
        confirmLabel: "Discard",
        isDanger: true,
      },
      () => navigation.dispatch(data.action)
    )
  )
}

/** Leaves an editor a render after it has saved, when its guard has been lifted. */
export function useExit(): {
  isLeaving: boolean
  exit(leave: () => void): void
} {
  const [pending, setPending] = useState<{ leave(): void } | null>(null)
  useEffect(() => pending?.leave(), [pending])
  return { isLeaving: pending !== null, exit: (leave) => setPending({ leave }) }
}
