/** Records a mistake in the app's own code, in the browser's console or the phone's log. */
export function logFault(error: unknown): void {
  console.error("[fault]", error)
}
