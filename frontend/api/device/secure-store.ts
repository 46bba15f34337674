import * as SecureStore from "expo-secure-store"

const KEY = "session"

export function readSecret(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY)
}

export function writeSecret(secret: string | null): Promise<void> {
  return secret === null
    ? SecureStore.deleteItemAsync(KEY)
    : SecureStore.setItemAsync(KEY, secret)
}
