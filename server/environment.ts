import * as v from "valibot";

const required = v.pipe(v.string(), v.trim(), v.nonEmpty("is missing"));

const wholeNumber = (least: number, most: number) =>
  v.message(
    v.pipe(
      required,
      v.digits(),
      v.transform(Number),
      v.minValue(least),
      v.maxValue(most),
    ),
    `must be a whole number from ${least} to ${most}`,
  );

const webAddress = v.message(
  v.pipe(v.string(), v.url(), v.regex(/^https?:\/\//i)),
  "must be an http or https address",
);

const environmentSchema = v.object(
  {
    MODEL_BASE_URL: v.pipe(required, webAddress),
    MODEL_NAME: required,
    MODEL_API_KEY: v.optional(v.string()),
    HOST: v.optional(required, "127.0.0.1"),
    PORT: v.optional(wholeNumber(1, 65_535), "8787"),
    FREE_DAILY_LIMIT: v.optional(wholeNumber(0, 1_000_000_000)),
  },
  "is missing",
);

/** The server's settings, or a line for each one that is missing or wrong. */
export function readEnvironment(environment: unknown) {
  const parsed = v.safeParse(environmentSchema, environment, {
    abortPipeEarly: true,
  });
  if (parsed.success) return { settings: parsed.output };
  return {
    problems: parsed.issues.map(
      (issue) => `${v.getDotPath(issue)} ${issue.message}.`,
    ),
  };
}
