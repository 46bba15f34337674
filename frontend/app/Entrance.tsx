import { lazy, Suspense, type ReactElement } from "react"
import { updateArrival, useArrival } from "@/api/auth/arrival"
import { useCredentials, type Credentials } from "@/api/auth/session-store"
import { Loaded } from "@/components/Loaded"
import { Screen } from "@/components/Screen"
import { Spinner } from "@/components/Spinner"
import { useProfile } from "@/hooks/useProfile"
import { Invitation } from "./invites/Invitation"
import { NameScreen } from "./sign-in/NameScreen"
import { SignInScreen } from "./sign-in/SignInScreen"

// The steps on the way in need no navigator, so an invite link opens on little code.
const Navigator = lazy(() =>
  import("./Navigator").then((module) => ({ default: module.Navigator }))
)

function SignedIn({ credentials }: { credentials: Credentials }): ReactElement {
  const profile = useProfile()
  const inviteCode = useArrival((arrival) => arrival.inviteCode)

  if (!profile.data) {
    return (
      <Screen title="Gift Wishlist">
        <Loaded query={profile}>{() => null}</Loaded>
      </Screen>
    )
  }
  if (profile.data.needsName) return <NameScreen />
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
  return (
    <Suspense fallback={<Spinner />}>
      <Navigator credentials={credentials} />
    </Suspense>
  )
}

/** Sign-in, then a name, then the invite that brought the person, then the app. */
export function Entrance(): ReactElement {
  const credentials = useCredentials()
  return credentials ? (
    <SignedIn key={credentials.token} credentials={credentials} />
  ) : (
    <SignInScreen />
  )
}
