import type { InvitePreview } from "@wishlist/contract"
import { ERRORS } from "@wishlist/contract/plain"
import type { ReactElement, ReactNode } from "react"
import { Platform } from "react-native"
import { Problem } from "@/components/Problem"
import { SubmitButton } from "@/components/SubmitButton"
import { TextField } from "@/components/TextField"
import { Welcome } from "@/components/Welcome"
import type { Editor } from "@/hooks/useEditor"

// For "email", React Native for Web makes a field in which Chromium rewrites ß as ss.
// A browser reads the name in any case, and shows the same keypad.
const KEYPAD = (Platform.OS === "web" ? "EMAIL" : "email") as "email"

// For a relative whose browser has forgotten them, the old link is the way back.
const ENDED = `${ERRORS.invite_invalid[1]}. If you have joined before, sign in to go straight there. Otherwise ask for a new one.`

type Invite = Pick<InvitePreview, "ownerName" | "title"> | null | undefined

export function greeting(invite: Invite): { title: string; message: string } {
  return invite
    ? {
        title: `${invite.ownerName} invited you`,
        message: `Sign in to join “${invite.title}”. We e-mail you a code, so there is no password.`,
      }
    : {
        title: "Gift Wishlist",
        message:
          "Share your wishes. Family and friends reserve them, nothing is bought twice, and you see none of it.",
      }
}

type EmailFormProps = {
  editor: Editor<{ email: string }>
  /** Null for one that has ended. */
  invite: Invite
  reason?: string | null
  children?: ReactNode
}

/** Also rendered to HTML at build time, so it reads nothing by itself. */
export function EmailForm({
  editor,
  invite,
  reason,
  children,
}: EmailFormProps): ReactElement {
  return (
    <Welcome {...greeting(invite)}>
      <Problem message={reason} />
      {invite === null && <Problem message={ENDED} />}
      <TextField
        editor={editor}
        name="email"
        label="E-mail"
        inputMode={KEYPAD}
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SubmitButton
        editor={editor}
        label={editor.failure ? "Try again" : "Send me a code"}
      />
      {children}
    </Welcome>
  )
}
