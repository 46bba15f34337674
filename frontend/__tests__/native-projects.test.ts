import { execFileSync } from "node:child_process"
import path from "node:path"
import { Platform } from "react-native"

const FRONTEND = path.join(__dirname, "..")

function node(args, env) {
  return execFileSync(process.execPath, args, {
    cwd: FRONTEND,
    encoding: "utf8",
    env: { PATH: process.env.PATH, ...env },
  })
}

/** What Expo's own plugins would write into the native projects. It needs no phone SDK. */
function generated(serverUrl) {
  const args = ["config", "--type", "introspect", "--json"]
  return JSON.parse(
    node([require.resolve("expo/bin/cli"), ...args], {
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_API_URL: serverUrl,
    })
  )._internal.modResults
}

if (Platform.OS === "ios") {
  test("the iOS app has the scenes that Xcode 27 demands", () => {
    const { infoPlist } = generated("https://gifts.example.org").ios
    expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain(
      "EXExpoAppSceneDelegate"
    )
  })

  test("`npm run phone` leaves Expo online, where it can be signed in", () => {
    const probe = `if (process.argv[2] === 'start') { console.log(process.env.EXPO_OFFLINE ?? 'online'); process.exit() }`
    const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(probe)}`
    const start = (env) =>
      node(["../scripts/phone.mjs"], { NODE_OPTIONS, ...env }).trim()
    expect([start({}), start({ EXPO_OFFLINE: "1" })]).toEqual(["online", "1"])
  })
} else {
  test("Android's app link has the server's port apart from its host", () => {
    const { manifest } = generated("https://gifts.example.org:8443").android
      .manifest
    const links = manifest.application[0].activity[0]["intent-filter"]
      .filter((filter) => filter.$?.["android:autoVerify"])
      .flatMap((filter) => filter.data)
    expect(links.map((link) => link.$)).toEqual(
      ["/join/", "/sign-in"].map((prefix) => ({
        "android:scheme": "https",
        "android:host": "gifts.example.org",
        "android:port": "8443",
        "android:pathPrefix": prefix,
      }))
    )
  })
}
