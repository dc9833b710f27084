import { readEnvironment } from "@/server/environment";

const complete = {
  MODEL_BASE_URL: "http://localhost:8080/v1",
  MODEL_NAME: "small",
};

test("each missing setting is named", () => {
  expect(readEnvironment({}).problems).toEqual([
    "MODEL_BASE_URL is missing.",
    "MODEL_NAME is missing.",
  ]);
});

test("the server listens on loopback unless told otherwise", () => {
  expect(readEnvironment(complete).settings).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 8787,
  });
});

test.each([
  [{ MODEL_NAME: " " }, "MODEL_NAME is missing."],
  [
    { MODEL_BASE_URL: "localhost:8080" },
    "MODEL_BASE_URL must be an http or https address.",
  ],
  [{ PORT: "eighty" }, "PORT must be a whole number from 1 to 65535."],
  [
    { FREE_DAILY_LIMIT: "10,000" },
    "FREE_DAILY_LIMIT must be a whole number from 0 to 1000000000.",
  ],
])("%j is refused", (wrong, problem) => {
  expect(readEnvironment({ ...complete, ...wrong }).problems).toEqual([
    problem,
  ]);
});
