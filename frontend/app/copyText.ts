import { setStringAsync } from "expo-clipboard"
import { showToast } from "@/api/overlays"

/** `what` names it in the toast, as in "Link copied". */
export async function copyText(text: string, what: string): Promise<void> {
  showToast(
    (await setStringAsync(text))
      ? `${what} copied`
      : "Copying did not work. Try again."
  )
}
