import { useQuery } from "@tanstack/react-query"
import {
  codeAnswerSchema,
  codeRequestSchema,
  type Provider,
  type Session,
} from "@wishlist/contract"
import { updateArrival } from "@/api/auth/arrival"
import { beginSession } from "@/api/auth/session"
import { signInWithProvider } from "@/api/auth/social"
import { showToast } from "@/api/overlays"
import { rest } from "@/api/rest/client"
import { useEditor, type Editor } from "./useEditor"
import { useWrite } from "./useWrite"

async function requestCode({ email }: { email: string }): Promise<void> {
  await rest.post("/auth/email/request", { email })
  updateArrival({ codeSent: { email, at: Date.now() } })
}

export function useEmailStep(): Editor<{ email: string }, { email: string }> {
  return useEditor(codeRequestSchema, { email: "" }, requestCode)
}

type CodeForm = { email: string; code: string }
type CodeStep = {
  editor: Editor<CodeForm, CodeForm>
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
      beginSession(await rest.post<Session>("/auth/email/verify", answer))
  )
  return {
    editor,
    resend: () =>
      write(() =>
        requestCode({ email }).then(() => showToast("A new code is on its way"))
      ),
    isResending: isWriting,
    changeAddress: () => updateArrival({ codeSent: null }),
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
    queryFn: () => rest.get<Provider[]>("/auth/providers"),
    meta: { isPassing: true },
  })
  return {
    providers: data,
    isSigningIn: isWriting,
    signIn: ({ id }) =>
      write(async () => {
        const session = await signInWithProvider(id)
        if (session) await beginSession(session)
      }),
  }
}
