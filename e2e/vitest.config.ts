import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    include: ["e2e/**/*.test.ts"],
    // Each file runs a browser and a server, which is about two cores' work.
    maxWorkers: "50%",
    // A shared runner can stall for longer than any wait. The report marks a test that was retried.
    retry: process.env.CI ? 1 : 0,
    testTimeout: 300_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
