import { defineConfig } from "@playwright/test";
import which from "which";

export default defineConfig({
  testDir: "test/e2e",
  reporter: "list",
  // The first journey also waits for the bundle.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 1,
  use: {
    baseURL: "http://localhost:8081",
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Oslo",
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM ?? "chromium"),
      args: ["--disable-quic"],
    },
  },
  webServer: {
    command: "npm run dev",
    url: "http://localhost:8081/status",
    reuseExistingServer: !process.env.CI,
    stderr: "ignore",
    timeout: 120_000,
  },
});
