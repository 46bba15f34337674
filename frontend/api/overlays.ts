import { create } from "zustand"
import type { IconName } from "@/constants/icons"

export type MenuAction = {
  label: string
  icon?: IconName
  isDanger?: boolean
  isSelected?: boolean
  onPress(): void
}

export type Question = {
  title: string
  message: string
  confirmLabel: string
  isDanger?: boolean
}

export type SheetContent =
  { title: string; actions: MenuAction[] } | (Question & { onConfirm(): void })

type Overlays = {
  sheet: SheetContent | null
  toast: { message: string } | null
}

/** One sheet serves the whole app, since iOS cannot open a modal while another closes. */
export const useOverlays = create<Overlays>(() => ({
  sheet: null,
  toast: null,
}))

/** Actions that do not apply can be given as false. */
export function showMenu(
  title: string,
  actions: (MenuAction | false | null | undefined)[]
): void {
  useOverlays.setState({
    sheet: { title, actions: actions.filter((action) => !!action) },
  })
}

export function askFirst(question: Question, onConfirm: () => void): void {
  useOverlays.setState({ sheet: { ...question, onConfirm } })
}

export function closeSheet(): void {
  useOverlays.setState({ sheet: null })
}

export function showToast(message: string): void {
  useOverlays.setState({ toast: { message } })
}

export function dismissOverlays(): void {
  useOverlays.setState({ sheet: null, toast: null })
}
