import { showToast } from "@/api/overlays"

export const CAN_SHARE = "share" in navigator

export async function openShareMenu(text: string): Promise<void> {
  await navigator.share({ text }).catch(({ name }: DOMException) => {
    // The person closed the menu. Or the browser refused it, as the tap was too long ago.
    if (name !== "AbortError")
      showToast("The share menu did not open. Tap again, or copy instead.")
  })
}
