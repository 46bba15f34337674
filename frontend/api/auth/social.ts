import { SOCIAL_RETURN_URLS, type Session } from "@wishlist/contract"
import { AuthRequest } from "expo-auth-session"
import Constants from "expo-constants"
import { randomUUID } from "expo-crypto"
import { openAuthSessionAsync } from "expo-web-browser"
import { Platform } from "react-native"
import { clearAddress } from "@/api/device/traces"
import { ApiError, logIfUnexpected, messageOf } from "@/api/rest/api-error"
import { api } from "@/api/rest/client"
import {
  arriveAt,
  pendingInvite,
  updateArrival,
  useArrival,
  type Attempt,
} from "./arrival"
import { beginSession } from "./session"

function platformOfApp(): keyof typeof SOCIAL_RETURN_URLS {
  if (Platform.OS === "web") return "web"
  const scheme = `${Constants.expoConfig?.scheme}:`
  return SOCIAL_RETURN_URLS.dev.startsWith(scheme) ? "dev" : "app"
}

/** Begins OpenID Connect with PKCE. The provider's answer comes back as a link to the app. */
export async function visitProvider(providerId: string): Promise<void> {
  const { nonce, authorizationEndpoint, ...config } = await api.post(
    "/auth/social/{providerId}/start",
    { path: { providerId } }
  )
  const platform = platformOfApp()
  const state = `${platform}.${randomUUID()}`
  const request = new AuthRequest({ ...config, state })
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint })
  await updateArrival({
    attempt: { providerId, state, nonce, codeVerifier: request.codeVerifier! },
  })

  // In the same tab: Safari blocks a window opened after a wait, and chat apps' browsers have none.
  if (platform === "web") return window.location.assign(url)
  const visit = await openAuthSessionAsync(url, SOCIAL_RETURN_URLS[platform])
  if (visit.type === "success") arriveAt(visit.url)
}

async function redeemAnswer(
  { providerId, state, nonce, codeVerifier }: Attempt,
  answer: string
): Promise<Session> {
  const fields = new URLSearchParams(answer)
  const code = fields.get("code")
  if (!code || fields.get("state") !== state)
    throw ApiError.of("provider_refused")

  const path = { providerId }
  const { idToken } = await api.post("/auth/social/{providerId}/token", {
    path,
    body: { code, codeVerifier },
  })
  return api.post("/auth/social/{providerId}/verify", {
    path,
    body: { idToken, nonce, invite: pendingInvite() },
  })
}

/** Signs in with the answer that arrived, or goes back to the first step and says why not. */
export async function finishSocialSignIn(): Promise<void> {
  const { attempt, providerAnswer } = useArrival.getState()
  clearAddress()
  try {
    await beginSession(await redeemAnswer(attempt!, providerAnswer!))
  } catch (error) {
    logIfUnexpected(error)
    await updateArrival({
      attempt: null,
      providerAnswer: null,
      reason: messageOf(error),
    })
  }
}
