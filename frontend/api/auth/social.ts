import {
  SOCIAL_RETURN_URLS,
  type Session,
  type SocialStart,
} from "@wishlist/contract"
import { AuthRequest } from "expo-auth-session"
import Constants from "expo-constants"
import { randomUUID } from "expo-crypto"
import {
  maybeCompleteAuthSession,
  openAuthSessionAsync,
} from "expo-web-browser"
import { Platform } from "react-native"
import { SERVER_URL } from "@/api/device/server-url"
import { ApiError } from "@/api/rest/api-error"
import { rest } from "@/api/rest/client"

// In a browser's pop-up, this hands the provider's answer to the page that opened it.
maybeCompleteAuthSession()

function returnAddress(): {
  platform: keyof typeof SOCIAL_RETURN_URLS
  url: string
} {
  if (Platform.OS === "web")
    return { platform: "web", url: SERVER_URL + SOCIAL_RETURN_URLS.web }
  const platform = SOCIAL_RETURN_URLS.dev.startsWith(
    `${Constants.expoConfig?.scheme}:`
  )
    ? "dev"
    : "app"
  return { platform, url: SOCIAL_RETURN_URLS[platform] }
}

/** OpenID Connect with PKCE, in the system's browser. Null if the person backs out. */
export async function signInWithProvider(
  providerId: string
): Promise<Session | null> {
  const path = `/auth/social/${providerId}`
  const { nonce, authorizationEndpoint, ...config } =
    await rest.post<SocialStart>(`${path}/start`)
  const back = returnAddress()
  const request = new AuthRequest({
    ...config,
    state: `${back.platform}.${randomUUID()}`,
  })

  const visit = await openAuthSessionAsync(
    await request.makeAuthUrlAsync({ authorizationEndpoint }),
    back.url
  )
  if (visit.type !== "success") return null
  const answer = request.parseReturnUrl(visit.url)
  if (answer.type !== "success") throw ApiError.of("provider_refused")

  const { idToken } = await rest.post<{ idToken: string }>(`${path}/token`, {
    code: answer.params.code,
    codeVerifier: request.codeVerifier,
  })
  return rest.post<Session>(`${path}/verify`, { idToken, nonce })
}
