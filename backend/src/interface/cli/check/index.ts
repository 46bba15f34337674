import { reasonOf } from "../../../domain/reason"
import { SetupError } from "../../../domain/setup-error"
import type { Settings } from "../../../settings"
import { checkAddress } from "./address"
import { checkDatabase } from "./database"
import { checkMail } from "./mail"

/** Says what it found, or throws what to mend. */
type Check = (settings: Settings, recipient: string) => Promise<string>

// Settings that cannot be read at all have ended the command before this.
async function checkSettings({
  publicUrl,
  host,
  signUp,
}: Settings): Promise<string> {
  if (!publicUrl && ["0.0.0.0", "::"].includes(host)) {
    throw new SetupError(
      "Invite links would name 127.0.0.1, which nobody else can open. Set PUBLIC_URL."
    )
  }
  return signUp === "open"
    ? "Anyone who reaches the server can sign up. SIGN_UP=invite changes that."
    : "Only the first account, and people with an invite, can sign up."
}

const CHECKS: Record<string, Check> = {
  Settings: checkSettings,
  Database: checkDatabase,
  Address: checkAddress,
  Mail: checkMail,
}

/** Changes no data, so it may run beside the server. */
export async function check(
  settings: Settings,
  recipient: string
): Promise<void> {
  const failed: string[] = []
  for (const [name, run] of Object.entries(CHECKS)) {
    const line = await run(settings, recipient).then(
      (finding) => `ok    ${name}: ${finding}`,
      (error) => {
        failed.push(name)
        return `MEND  ${name}: ${reasonOf(error)}`
      }
    )
    console.log(line)
  }
  if (failed.length > 0) throw new SetupError(`To mend: ${failed.join(", ")}.`)
}
