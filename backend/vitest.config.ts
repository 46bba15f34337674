import { defineConfig } from "vitest/config"

const timeouts = { testTimeout: 120_000, hookTimeout: 120_000 }

// A test runs on both engines unless its name says otherwise.
export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...timeouts,
          name: "embedded",
          include: ["src/**/*.test.ts", "../contract/src/**/*.test.ts"],
          exclude: ["**/*.postgres.test.ts"],
          globalSetup: "src/__tests__/support/shared-folder.ts",
        },
      },
      {
        test: {
          ...timeouts,
          name: "postgres",
          include: ["src/**/*.test.ts"],
          exclude: ["**/*.embedded.test.ts", "src/domain/**"],
          globalSetup: "src/__tests__/support/shared-cluster.ts",
        },
      },
    ],
  },
})
