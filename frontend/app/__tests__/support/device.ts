/* eslint-disable @typescript-eslint/no-require-imports -- A mock's factory cannot import. */
import { configure } from "@testing-library/react-native"
import { FakeSocket } from "./fake-socket"

// Stand-ins for what only a phone has.

configure({ asyncUtilTimeout: 60_000 })
globalThis.WebSocket = FakeSocket

// The real server's replies arrive when they do, which no act() can wrap.
const { error } = console
console.error = (text, ...rest) =>
  /not wrapped in act/.test(text) || error(text, ...rest)

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock")
)
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
)
jest.mock("react-native-safe-area-context", () => ({
  ...require("react-native-safe-area-context/jest/mock").default,
  useSafeAreaInsets: () => ({ top: 47, bottom: 34, left: 0, right: 0 }),
}))
jest.mock("expo-secure-store", () => {
  const keychain = new Map()
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  }
})
jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "en-DE", regionCode: "DE", currencyCode: "EUR" },
  ],
}))
jest.mock("expo-linking", () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove() {} })),
  openURL: jest.fn(),
}))
jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}))
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  // A fresh install, as NotificationPermissionsModule.kt and EXPermissionsService.m report it.
  getPermissionsAsync: jest.fn(async () => ({
    status:
      require("react-native").Platform.OS === "android"
        ? "denied"
        : "undetermined",
    granted: false,
    canAskAgain: true,
  })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: (listener) =>
    (globalThis.tapNotification = listener),
}))
jest.mock("expo-image", () => ({
  Image: Object.assign(
    (props) => require("react").createElement("Image", props),
    {
      clearMemoryCache: jest.fn(),
      clearDiskCache: jest.fn(),
    }
  ),
}))
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}))
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker")
