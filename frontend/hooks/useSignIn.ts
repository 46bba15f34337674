import { useQuery } from "@tanstack/react-query"
import {
  codeAnswerSchema,
  codeRequestSchema,
  type InvitePreview,
  type Provider,
  type SignInLink,
} from "@wishlist/contract"
import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react"
import {
  arriveAt,
  pendingInvite,
  readSignInLink,
  updateArrival,
  useArrival,
} from "@/api/auth/arrival"
import { closeFirstPage, previewOnPage } from "@/api/auth/first-page"
import { beginSession } from "@/api/auth/session"
import { useCredentials } from "@/api/auth/session-store"
import { signOut } from "@/api/auth/sign-out"
import { visitProvider } from "@/api/auth/social"
import { keepAppShell } from "@/api/device/app-shell"
import { clearAddress } from "@/api/device/traces"
import { showToast } from "@/api/overlays"
import { hasCode, logIfUnexpected, messageOf } from "@/api/rest/api-error"
import { api } from "@/api/rest/client"
import { useEditor, type Editor } from "./useEditor"
import { useInvitePreview } from "./useJoin"
import { useWrite } from "./useWrite"

type EmailForm = { email: string }

async function requestCode({ email }: EmailForm): Promise<void> {
  await api.post("/auth/email/request", {
    body: { email, invite: pendingInvite() },
  })
  await updateArrival({ codeSent: { email, at: Date.now() }, reason: null })
}

/** Null once it has ended, and undefined if there is none or it has not been read yet. */
export function usePendingInvite(): InvitePreview | null | undefined {
  const code = useArrival((arrival) => arrival.inviteCode)
  const known = previewOnPage(code)
  const { data, error } = useInvitePreview(known === undefined ? code : null)
  if (known !== undefined) return known
  return hasCode(error, "invite_invalid") ? null : data
}

export function useEmailStep(): Editor<EmailForm> {
  const editor = useEditor(codeRequestSchema, { email: "" }, requestCode)
  const takeOver = useEffectEvent(() => {
    const page = closeFirstPage()
    if (!page) return
    editor.form.setValue("email", page.email)
    if (page.wasSubmitted) editor.submit()
  })
  useLayoutEffect(() => takeOver(), [])
  return editor
}

type CodeForm = EmailForm & { code: string }
type CodeStep = {
  editor: Editor<CodeForm>
  /** A pasted link signs in here, where a tap on it would open another browser. */
  takeLink(): void
  resend(): void
  isResending: boolean
  changeAddress(): void
}

export function useCodeStep(email: string): CodeStep {
  const { write, isWriting } = useWrite()
  const editor = useEditor(
    codeAnswerSchema,
    { email, code: "" },
    async (answer) =>
      beginSession(
        await api.post("/auth/email/verify", {
          body: { ...answer, invite: pendingInvite() },
        })
      )
  )
  // The rest of the app comes down while the person is at their mailbox.
  useEffect(keepAppShell, [])

  return {
    editor,
    takeLink() {
      const pasted = editor.form.getValues("code")
      if (readSignInLink(pasted)) arriveAt(pasted)
    },
    resend: () =>
      write(async () => {
        await requestCode({ email })
        showToast("A new e-mail is on its way")
      }),
    isResending: isWriting,
    changeAddress: () => void updateArrival({ codeSent: null }),
  }
}

type LinkStep = Record<"signIn" | "resend" | "decline", () => void> &
  Record<"isBusy" | "isSpent" | "isSwitching", boolean> & {
    failure: string | null
  }

export function useLinkStep(link: SignInLink): LinkStep {
  const { write, isWriting } = useWrite()
  const [error, setError] = useState<unknown>(null)
  const isSwitching = useCredentials((credentials) => !!credentials)

  function decline(): void {
    clearAddress()
    void updateArrival({ link: null })
  }

  async function signIn(): Promise<void> {
    const session = await api.post("/auth/email/link", {
      body: { ...link, invite: pendingInvite() },
    })
    await signOut()
    clearAddress()
    await beginSession(session)
  }

  return {
    signIn: () =>
      write(() =>
        signIn().catch((failure) => {
          logIfUnexpected(failure)
          setError(failure)
        })
      ),
    resend: () =>
      write(async () => {
        await signOut()
        await requestCode(link)
        decline()
      }, "resend"),
    decline,
    isBusy: isWriting,
    isSpent: hasCode(error, "link_invalid"),
    isSwitching,
    failure: error ? messageOf(error) : null,
  }
}

export function useProviders(): {
  providers: Provider[]
  signIn(provider: Provider): void
  isSigningIn: boolean
} {
  const { write, isWriting } = useWrite()
  const { data = [] } = useQuery({
    queryKey: ["providers"],
    queryFn: () => api.get("/auth/providers"),
    meta: { isPassing: true },
  })
  return {
    providers: data,
    isSigningIn: isWriting,
    signIn: ({ id }) => write(() => visitProvider(id)),
  }
}
