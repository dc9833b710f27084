import { screen } from "@testing-library/react-native";
import { fakeAnswers } from "@/dev/fakeAnswers";
import { fakeVerifier } from "@/dev/testTokens";
import { createAskServer } from "@/server/askServer";
import { tap, typeInto } from "@/test/app";
import { requestInProcess } from "@/test/inProcess";

/** Sends the phone's requests to the real server code, with canned answers. */
export function goOnline(options = {}) {
  const server = createAskServer({
    provider: fakeAnswers,
    verifier: fakeVerifier,
    ...options,
  });
  jest
    .spyOn(global, "fetch")
    .mockImplementation(async (url, init) =>
      requestInProcess(server, url, init),
    );
}

export function goOffline() {
  jest
    .spyOn(global, "fetch")
    .mockRejectedValue(new TypeError("Network request failed"));
}

/** The next request gets no reply until the phone gives it up. */
export function stallNextRequest() {
  fetch.mockImplementationOnce(
    (_, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener("abort", reject),
      ),
  );
}

export const questionBox = () => screen.getByLabelText("Your question");

export async function ask(question) {
  await typeInto("Your question", question);
  await tap("Send");
}
