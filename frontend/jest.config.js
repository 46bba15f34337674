const shared = {
  testMatch: ["**/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/app/__tests__/support/device.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // There is no XMLHttpRequest here.
    "^axios$": require.resolve("axios"),
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(.*react-native|.*expo|@react-navigation|color|country-to-currency|standard-navigation))",
  ],
}

module.exports = {
  globalSetup: "<rootDir>/app/__tests__/support/start-server.js",
  globalTeardown: "<rootDir>/app/__tests__/support/stop-server.js",
  // With a cold cache, a first render takes a while.
  testTimeout: 90_000,
  projects: ["ios", "android"].map((platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
  })),
}
