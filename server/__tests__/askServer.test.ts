import { DAY } from "@/constants/time";
import { fakeVerifier, TEST_TOKENS } from "@/dev/testTokens";
import { createAskServer } from "@/server/askServer";
import { storeVerifier } from "@/server/storeVerifier";
import { requestInProcess } from "@/test/inProcess";
import { listen } from "@/test/loopback";

const question = { question: "Can I swim?", language: "en" };
const forever = () => new Promise(() => {});

function setUp(options = {}) {
  const answer = jest.fn(async () => ({ text: "Yes.", urgent: false }));
  const server = createAskServer({
    provider: { answer },
    verifier: fakeVerifier,
    ...options,
  });

  async function post(body = question, token = "") {
    const response = await requestInProcess(server, "/ask", {
      method: "POST",
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      body: typeof body === "string" ? body : JSON.stringify(body),
    });
    return { status: response.status, ...(await response.json()) };
  }

  const postMany = (length, token) =>
    Promise.all(Array.from({ length }, () => post(question, token)));
  return { answer, post, postMany };
}

afterEach(() => jest.restoreAllMocks());

test("a question gets the model's answer", async () => {
  expect(await setUp().post()).toEqual({ status: 200, answer: "Yes." });
});

test("the model gets the trimmed question, the language, and no more", async () => {
  const { post, answer } = setUp();
  await post({ question: " Can I swim?\n", language: "en", name: "secret" });
  expect(answer.mock.lastCall[0]).toEqual(question);
});

test("500 characters are accepted", async () => {
  expect(
    await setUp().post({ ...question, question: "ø".repeat(500) }),
  ).toMatchObject({ status: 200 });
});

test.each([
  [400, "question_blank", { ...question, question: " \n\u200b" }],
  [400, "question_too_long", { ...question, question: "a".repeat(501) }],
  [400, "question_not_text", { ...question, question: 7 }],
  [400, "language_unsupported", { ...question, language: "sv" }],
  [400, "field_missing", { language: "en" }],
  [400, "field_missing", "null"],
  [400, "json_broken", '{"question":'],
  [413, "body_too_large", { ...question, padding: "a".repeat(8000) }],
])("%i names its cause, %s", async (status, error, body) => {
  expect(await setUp().post(body)).toEqual({ status, error });
});

test("a body that declares more than 8 kB is refused over HTTP", async () => {
  const url = await listen(createAskServer({}).fetch);
  const response = await fetch(`${url}/ask`, {
    method: "POST",
    body: "a".repeat(8001),
  });
  expect(response.status).toBe(413);
});

test("a token that does not verify gets a 401", async () => {
  expect(await setUp().post(question, "made-up")).toEqual({
    status: 401,
    error: "token_invalid",
  });
});

test("the release's verifier accepts no test token", async () => {
  const { post } = setUp({ verifier: storeVerifier });
  expect(await post(question, TEST_TOKENS.weekly)).toMatchObject({
    status: 401,
  });
});

test("a store that stalls gets a 503", async () => {
  const { post } = setUp({ verifier: forever, patience: 10 });
  expect(await post(question, "any")).toEqual({
    status: 503,
    error: "store_unreachable",
  });
});

test("of 60 questions sent at once on one token, exactly 50 are answered", async () => {
  const replies = await setUp().postMany(60, TEST_TOKENS.weekly);
  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(50).fill(200),
    ...Array(10).fill(429),
  ]);
});

test("one token's limit leaves another's alone", async () => {
  const { post, postMany } = setUp();
  await postMany(51, TEST_TOKENS.weekly);
  expect(await post(question, TEST_TOKENS.yearly)).toMatchObject({
    status: 200,
  });
});

test("questions without a token share one cap", async () => {
  const { post, postMany } = setUp({ freeDailyLimit: 3 });
  await postMany(3);
  expect(await post()).toEqual({ status: 429, error: "daily_limit_reached" });
});

test("the count starts again the next day", async () => {
  const { post } = setUp({ freeDailyLimit: 1 });
  await post();
  const tomorrow = Date.now() + DAY;
  jest.spyOn(Date, "now").mockReturnValue(tomorrow);
  expect(await post()).toMatchObject({ status: 200 });
});

test.each([
  ["fails", () => Promise.reject(new Error("down")), 502],
  ["stalls", forever, 504],
])(
  "a question on which the model %s is not counted",
  async (_, misbehave, status) => {
    const { post, answer } = setUp({ freeDailyLimit: 1, patience: 10 });
    answer.mockImplementationOnce(misbehave);
    expect(await post()).toMatchObject({ status });
    expect(await post()).toMatchObject({ status: 200 });
  },
);

test("an error that quotes the question is not logged", async () => {
  const logs = ["log", "warn", "error"].map((level) =>
    jest.spyOn(console, level),
  );
  const { post, answer } = setUp();
  answer.mockRejectedValueOnce(new Error(question.question));
  await post();
  expect(logs.flatMap((log) => log.mock.calls)).toEqual([]);
});

test.each([
  ["en", /^Tell a trusted adult now\..*emergency number/],
  ["nb", /^Si fra nå til en voksen du stoler på\..*113 for ambulanse/],
  ["da", /^Sig det nu til en voksen, du stoler på\..*alarmnummeret/],
])(
  "in %s, an urgent answer points to help although the model did not",
  async (language, help) => {
    const { answer } = await setUp().post({
      question: "i took too many pills",
      language,
    });
    expect(answer).toMatch(help);
  },
);

test("a question that only the model marks urgent points to help too", async () => {
  const { post, answer } = setUp();
  answer.mockResolvedValueOnce({ text: "Oh dear.", urgent: true });
  expect((await post()).answer).toMatch(
    /^Tell a trusted adult now.*Oh dear\.$/s,
  );
});
