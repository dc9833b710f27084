import { spawn } from "node:child_process";
import { serve } from "@hono/node-server";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { DEV_ASK_PORT } from "@/dev/askPort";
import { fakeAnswers } from "@/dev/fakeAnswers";
import { fakeVerifier } from "@/dev/testTokens";
import { createAskServer } from "@/server/askServer";

// CORS is for the browser preview. A phone needs none.
const askServer = new Hono()
  .use(cors())
  .route(
    "/",
    createAskServer({ provider: fakeAnswers, verifier: fakeVerifier }),
  );

serve({ fetch: askServer.fetch, port: DEV_ASK_PORT }, () => {
  console.log(`Ask Bloom gives canned answers on port ${DEV_ASK_PORT}.`);
  startExpo();
});

/** Expo gets the terminal, which its QR code needs. When it ends, so does this. */
function startExpo() {
  const hasTerminal = process.stdout.isTTY && !process.env.CI;

  const expo = spawn(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "start",
      __dirname,
      "--port",
      "8081",
      ...process.argv.slice(2),
    ],
    {
      stdio: "inherit",
      env: {
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        // Skips the DevTools download, but also hides the QR code.
        EXPO_UNSTABLE_HEADLESS: hasTerminal ? "0" : "1",
        ...process.env,
      },
    },
  );

  expo.on("exit", (code) => process.exit(code ?? 0));
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
    process.on(signal, () => expo.kill(signal));
  }
}
