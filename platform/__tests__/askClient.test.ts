import { fakeAnswers } from "@/dev/fakeAnswers";
import { fakeVerifier } from "@/dev/testTokens";
import { createAskClient } from "@/platform/askClient";
import { createAskServer } from "@/server/askServer";
import { requestInProcess } from "@/test/inProcess";
import { listen } from "@/test/loopback";

const request = { question: "Kan jeg svømme?", language: "nb" };
const askAt = (url, sent = request) => createAskClient(url).ask(sent, null);
const realServer = () =>
  createAskServer({ provider: fakeAnswers, verifier: fakeVerifier });

test("the server receives only the question and the language", async () => {
  const received = [];
  const url = await listen(async (incoming) => {
    const body = await incoming.text();
    received.push({
      url: incoming.url,
      body: JSON.parse(body),
      credentials:
        incoming.headers.get("authorization") ?? incoming.headers.get("cookie"),
    });
    return requestInProcess(realServer(), incoming.url, {
      method: incoming.method,
      body,
    });
  });

  const result = await askAt(url, { ...request, logs: ["2027-01-04"] });

  expect(result).toEqual({
    status: "answered",
    answer: expect.stringMatching(/^Du kan svømme/),
  });
  expect(received).toEqual([
    { url: `${url}/ask`, body: request, credentials: null },
  ]);
});

test("an address may end in a slash", async () => {
  const url = await listen(realServer().fetch);
  expect(await askAt(`${url}/`)).toMatchObject({ status: "answered" });
});

test.each([
  [429, "{}", "overLimit"],
  [401, "{}", "failed"],
  [500, '{"answer":"Hi"}', "failed"],
  [200, "<html>Log in to the school wifi</html>", "failed"],
  [200, '{"answer":" "}', "failed"],
])("a %i with %s counts as %s", async (code, body, status) => {
  const url = await listen(() => new Response(body, { status: code }));
  expect(await askAt(url)).toEqual({ status });
});

test("a dropped connection counts as offline", async () => {
  const url = await listen(
    (_, { incoming }) => new Promise(() => incoming.socket.destroy()),
  );
  expect(await askAt(url)).toEqual({ status: "offline" });
});

test("a build without a server address does not blame her internet", async () => {
  expect(await askAt(undefined)).toEqual({ status: "failed" });
});
