import { serve } from "@hono/node-server";
import { createAskServer } from "@/server/askServer";
import { createChatModel } from "@/server/chatModel";
import { readEnvironment } from "@/server/environment";
import { storeVerifier } from "@/server/storeVerifier";

const { settings, problems } = readEnvironment(process.env);

if (!settings) {
  console.error(
    [...problems, "The settings are listed in docs/server.md."].join("\n"),
  );
  process.exit(1);
}

const server = createAskServer({
  provider: createChatModel({
    baseUrl: settings.MODEL_BASE_URL,
    model: settings.MODEL_NAME,
    apiKey: settings.MODEL_API_KEY,
  }),
  verifier: storeVerifier,
  freeDailyLimit: settings.FREE_DAILY_LIMIT,
});

serve(
  { fetch: server.fetch, hostname: settings.HOST, port: settings.PORT },
  ({ address, port }) =>
    console.log(`Ask Bloom is listening on ${address}, port ${port}.`),
);
