import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import {
  displayNameSchema,
  type NotificationSettings,
  type Profile,
  type ProfileChange,
} from "@wishlist/contract"
import { z } from "zod"
import { endSession } from "@/api/auth/session"
import { useCredentials } from "@/api/auth/session-store"
import { keys } from "@/api/cache/keys"
import { queryClient } from "@/api/cache/query-client"
import { askFirst } from "@/api/overlays"
import { rest, signOut } from "@/api/rest/client"
import { useEditor, type Editor } from "./useEditor"
import { useWrite } from "./useWrite"

export function useProfile(): UseQueryResult<Profile> {
  return useQuery({
    queryKey: keys.me,
    queryFn: () => rest.get<Profile>("/me"),
  })
}

export function useMyId(): string | undefined {
  return useCredentials((credentials) => credentials?.profileId)
}

export async function changeProfile(change: ProfileChange): Promise<void> {
  queryClient.setQueryData(keys.me, await rest.patch<Profile>("/me", change))
}

const nameFormSchema = z.object({ displayName: displayNameSchema })
type NameForm = z.infer<typeof nameFormSchema>

export function useNameEditor(
  displayName: string,
  onSaved?: () => void
): Editor<NameForm, NameForm> {
  return useEditor(nameFormSchema, { displayName }, (change) =>
    changeProfile(change).then(onSaved)
  )
}

type AccountActions = {
  setNotifications(notifications: Partial<NotificationSettings>): void
  signOut(): void
  deleteAccount(): void
}

export function useAccountActions(): AccountActions {
  const { write } = useWrite()
  return {
    setNotifications: (notifications) =>
      write(() => changeProfile({ notifications })),
    signOut: () => void signOut(),
    deleteAccount: () =>
      askFirst(
        {
          title: "Delete your account?",
          message:
            "Your lists, the exchanges you organize and your reservations are deleted for good. Your comments stay, as “Former member”.",
          confirmLabel: "Delete account",
          isDanger: true,
        },
        () => write(() => rest.delete("/me").then(endSession))
      ),
  }
}
