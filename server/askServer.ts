import { createHash } from "node:crypto";
import type { Readable } from "node:stream";
import type { HttpBindings } from "@hono/node-server";
import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import getRawBody from "raw-body";
import * as v from "valibot";
import { SECOND } from "@/constants/time";
import type { AnswerProvider } from "@/server/answerProvider";
import { createDailyLimit } from "@/server/dailyLimit";
import { byDeadline, DeadlinePassed } from "@/server/deadline";
import type { SubscriptionVerifier } from "@/server/storeVerifier";
import { type AskRequest, askRequestSchema } from "@/services/question";
import { withWayToHelp } from "@/services/urgentAnswer";
import { isUrgent } from "@/services/urgentTopics";

type Options = {
  provider: AnswerProvider;
  verifier: SubscriptionVerifier;
  /** Shared by all questions that come without a token. */
  freeDailyLimit?: number;
  /** In milliseconds, and less than the 20 s that the phone waits. */
  patience?: number;
};

const LARGEST_BODY = 8000;
const SUBSCRIBER_DAILY_LIMIT = 50;

export function createAskServer({
  provider,
  verifier,
  freeDailyLimit = 10_000,
  patience = 15 * SECOND,
}: Options) {
  const withinSubscriberLimit = createDailyLimit(SUBSCRIBER_DAILY_LIMIT);
  const withinFreeLimit = createDailyLimit(freeDailyLimit);

  /** The hash of a subscriber's verified token, or null without a token. */
  async function readSubscriber(header: string | undefined, deadline: number) {
    if (header === undefined) return null;
    const token =
      /^Bearer +(\S+)$/i.exec(header)?.[1] ?? refuse(401, "token_invalid");
    const isValid = await byDeadline(deadline, (signal) =>
      verifier(token, signal),
    ).catch(() => refuse(503, "store_unreachable"));
    if (!isValid) refuse(401, "token_invalid");
    return createHash("sha256").update(token).digest("base64");
  }

  function askModel(request: AskRequest, deadline: number) {
    return byDeadline(deadline, (signal) =>
      provider.answer(request, signal),
    ).catch((error) =>
      error instanceof DeadlinePassed
        ? refuse(504, "model_too_slow")
        : refuse(502, "model_failed"),
    );
  }

  const server = new Hono<{ Bindings: HttpBindings }>();

  server.post("/ask", async (c) => {
    const deadline = Date.now() + patience;
    const request = await readRequest(c.env.incoming);
    const subscriber = await readSubscriber(
      c.req.header("Authorization"),
      deadline,
    );

    const ask = () => askModel(request, deadline);
    const answer = await (subscriber
      ? withinSubscriberLimit(subscriber, ask)
      : withinFreeLimit("everyone", ask));
    if (!answer) refuse(429, "daily_limit_reached");

    const urgent = answer.urgent || isUrgent(request.question);
    return c.json({
      answer: urgent
        ? withWayToHelp(answer.text, request.language)
        : answer.text,
    });
  });

  server.notFound((c) => c.json({ error: "not_found" }, 404));

  // Hono's own handler logs the error, which could hold a question.
  server.onError((error, c) =>
    error instanceof HTTPException
      ? c.json({ error: error.message }, error.status)
      : c.json({ error: "server_failed" }, 500),
  );

  return server;
}

/** Reads Node's own stream, which is twice as fast as Hono's web `Request`. */
async function readRequest(incoming: Readable): Promise<AskRequest> {
  const json = await getRawBody(incoming, {
    limit: LARGEST_BODY,
    encoding: "utf-8",
  })
    .then(JSON.parse)
    .catch((error) =>
      error.type === "entity.too.large"
        ? refuse(413, "body_too_large")
        : refuse(400, "json_broken"),
    );
  const parsed = v.safeParse(askRequestSchema, json);
  return parsed.success ? parsed.output : refuse(400, parsed.issues[0].message);
}

function refuse(status: ContentfulStatusCode, cause: string): never {
  throw new HTTPException(status, { message: cause });
}
