import * as SecureStore from "expo-secure-store"

export function readSecret(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key)
}

export function writeSecret(key: string, secret: string | null): Promise<void> {
  return secret === null
    ? SecureStore.deleteItemAsync(key)
    : SecureStore.setItemAsync(key, secret)
}
