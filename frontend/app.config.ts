import type { ExpoConfig } from "expo/config"

const isDev = process.env.APP_VARIANT === "development"
const appId = `${process.env.APP_ID ?? "example.giftwishlist"}${isDev ? ".dev" : ""}`

// With an https server, its invite and sign-in links open the installed app.
const serverUrl = process.env.EXPO_PUBLIC_API_URL
const links = serverUrl?.startsWith("https:") ? new URL(serverUrl) : undefined

const config: ExpoConfig = {
  name: isDev ? "Gift Wishlist (Dev)" : "Gift Wishlist",
  slug: "group-gift-wishlist",
  version: "0.2.0",
  scheme: isDev ? "giftwishlist-dev" : "giftwishlist",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: links ? [`applinks:${links.host}`] : undefined,
  },
  android: {
    package: appId,
    // A backup would carry a giver's cached lists to another device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: "#0A62C7",
    },
    intentFilters: links
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            // Android matches the host and the port apart.
            data: ["/join/", "/sign-in"].map((pathPrefix) => ({
              scheme: "https",
              host: links.hostname,
              ...(links.port && { port: links.port }),
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    // Built with Xcode 27, an app that has no scenes crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "expo-font",
    "expo-localization",
    "expo-notifications",
    "expo-secure-store",
    "expo-web-browser",
    [
      "expo-image-picker",
      {
        photosPermission: "Choose a photo to show with a gift.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/logo.png",
        imageWidth: 96,
        backgroundColor: "#F6F8FB",
        dark: { backgroundColor: "#0B1015" },
      },
    ],
  ],
}

export default config
