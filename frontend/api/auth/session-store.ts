import { create } from "zustand"

export type Credentials = { token: string; profileId: string }

/** Null when signed out, and undefined until the device's store has been read. */
export const useCredentials = create<Credentials | null | undefined>(
  () => undefined
)

export function currentToken(): string | undefined {
  return useCredentials.getState()?.token
}
