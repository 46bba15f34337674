import type { ImageSource } from "expo-image"
import { useMemo } from "react"
import { currentToken } from "@/api/auth/session-store"
import { SERVER_URL } from "@/api/device/server-url"
import { authorization } from "@/api/rest/client"

/** Takes a path on the server, which needs the token, or a local address. */
export function useImageSource(uri: string): ImageSource {
  // On the web, each new source object sets off another fetch.
  return useMemo(
    () =>
      uri.startsWith("/")
        ? { uri: SERVER_URL + uri, headers: authorization(currentToken()) }
        : { uri },
    [uri]
  )
}
