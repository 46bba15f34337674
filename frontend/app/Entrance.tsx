import { useEffect, useLayoutEffect, type ReactElement } from "react"
import { updateArrival, useArrival } from "@/api/auth/arrival"
import { closeFirstPage } from "@/api/auth/first-page"
import { useCredentials } from "@/api/auth/session-store"
import { Loaded } from "@/components/Loaded"
import { Screen } from "@/components/Screen"
import { useProfile } from "@/hooks/useProfile"
import { Invitation } from "./invites/Invitation"
import { later, prepareLaterScreens } from "./later"
import { Navigator } from "./Navigator"

const SignInScreen = later("SignInScreen")
const NameScreen = later("NameScreen")

function SignedIn(): ReactElement {
  const profile = useProfile()
  const { inviteCode, link } = useArrival()
  useLayoutEffect(() => void closeFirstPage(), [])
  useEffect(prepareLaterScreens, [])

  // A list does not wait for the profile. Nobody joins one before they have a name.
  if (!profile.data && (inviteCode || link)) {
    return (
      <Screen title="Gift Wishlist">
        <Loaded query={profile}>{() => null}</Loaded>
      </Screen>
    )
  }
  if (link && link.email !== profile.data?.email) return <SignInScreen />
  if (profile.data?.needsName) return <NameScreen />
  if (inviteCode) {
    return (
      <Screen>
        <Invitation
          code={inviteCode}
          onJoined={({ targetType, targetId }) =>
            updateArrival({
              inviteCode: null,
              path: `/${targetType}/${targetId}`,
            })
          }
          onDeclined={() => updateArrival({ inviteCode: null, path: "/" })}
        />
      </Screen>
    )
  }
  return <Navigator />
}

/** Sign-in, then a name, then the invite that brought the person, then the app. */
export function Entrance(): ReactElement {
  const credentials = useCredentials()
  return credentials ? <SignedIn key={credentials.token} /> : <SignInScreen />
}
