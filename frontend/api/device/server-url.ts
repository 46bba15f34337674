import Constants from "expo-constants"

// In development, the server is expected on the computer that serves the bundle.
const developmentHost =
  Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1"

export const SERVER_URL =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, "") ??
  `http://${developmentHost}:8080`
