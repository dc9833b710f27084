import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { SECOND } from "@/constants/time";
import { fakeBilling } from "@/dev/fakeBilling";
import { button, heading, openApp, restart, tap, text } from "@/test/app";
import {
  ask,
  goOffline,
  goOnline,
  questionBox,
  stallNextRequest,
} from "@/test/network";
import {
  holdNextCall,
  pressAndroidBack,
  storedData,
  wait,
  wholeStorage,
} from "@/test/phone";

const SWIM = "Can I swim?";
const SAVED = "No internet — your question is saved, tap to send later.";
const swimAnswer = () => text(/^You can swim on your period/);
const paywall = () => heading("More time with Bloom");

beforeEach(() => goOnline());

describe("in the trial", () => {
  beforeEach(() => openApp("/ask"));

  test("the question after the free one opens the Paywall", async () => {
    await ask(SWIM);
    expect(swimAnswer()).toBeOnTheScreen();
    await ask("What is PMS?");
    expect(paywall()).toBeOnTheScreen();
  });

  test("the Paywall does not cost her what she typed", async () => {
    await ask(SWIM);
    await ask("What is PMS?");
    await tap("Close");
    expect(questionBox()).toHaveDisplayValue("What is PMS?");
  });

  test("a question saved offline is sent by a tap", async () => {
    goOffline();
    await ask(SWIM);
    goOnline();
    await tap(SAVED);
    expect(swimAnswer()).toBeOnTheScreen();
  });

  test("two questions saved offline share the one free answer", async () => {
    goOffline();
    await ask("What is PMS?");
    goOnline();
    await ask(SWIM);
    await tap(SAVED);
    expect(paywall()).toBeOnTheScreen();
  });

  test("a question fails after 20 s without an answer", async () => {
    stallNextRequest();
    await ask(SWIM);
    await wait(19 * SECOND);
    expect(text("Bloom is typing…")).toBeOnTheScreen();
    await wait(SECOND);
    expect(button("Try again")).toBeOnTheScreen();
  });

  test("a failed question does not use the free one up", async () => {
    fetch.mockResolvedValueOnce(new Response("", { status: 502 }));
    await ask(SWIM);
    await tap("Try again");
    expect(swimAnswer()).toBeOnTheScreen();
  });

  test("a 429 opens the Paywall", async () => {
    goOnline({ freeDailyLimit: 0 });
    await ask(SWIM);
    expect(paywall()).toBeOnTheScreen();
  });

  test("a blank question is not sent", async () => {
    await ask(" \n ");
    expect(screen.getByRole("alert")).toHaveTextContent(
      "Type a question first.",
    );
    expect(fetch).not.toHaveBeenCalled();
  });

  test("one question is sent at a time", async () => {
    stallNextRequest();
    await ask(SWIM);
    await ask("What is PMS?");
    expect(fetch).toHaveBeenCalledTimes(1);
    expect(questionBox()).toHaveDisplayValue("What is PMS?");
  });

  test("a question under way when the app closed can be retried", async () => {
    stallNextRequest();
    await ask(SWIM);
    await restart("/ask");
    await tap("Try again");
    expect(swimAnswer()).toBeOnTheScreen();
  });

  test("an answer that arrives after Erase stores nothing", async () => {
    const answer = holdNextCall(fetch);
    await ask(SWIM);
    await tap("Settings");
    await tap("Erase all data");
    await tap("Yes, erase everything");
    await answer();
    expect(await wholeStorage()).toEqual({});
  });

  test("an answer that arrives after the chat is cleared stores nothing", async () => {
    const answer = holdNextCall(fetch);
    await ask(SWIM);
    await tap("Clear chat");
    await tap("Yes, clear it");
    await answer();
    expect(await storedData("chat")).toEqual([]);
  });

  test("Android's Back keeps the chat from being cleared", async () => {
    await ask(SWIM);
    await tap("Clear chat");
    await pressAndroidBack();
    expect(swimAnswer()).toBeOnTheScreen();
  });
});

describe("as a subscriber", () => {
  beforeEach(async () => {
    await fakeBilling.purchase("yearly");
    await openApp("/ask", { daysIn: 10 });
  });

  test("more than one question is answered", async () => {
    await ask("What is PMS?");
    await ask(SWIM);
    expect(swimAnswer()).toBeOnTheScreen();
  });

  test("an urgent question is sent once the one before it is answered", async () => {
    const answer = holdNextCall(fetch);
    await ask(SWIM);
    await ask("i feel faint");
    expect(fetch).toHaveBeenCalledTimes(1);
    await answer();
    expect(text(/I'm glad you told me/)).toBeOnTheScreen();
  });

  test("a question still waiting its turn is not sent after Erase", async () => {
    const answer = holdNextCall(fetch);
    await ask(SWIM);
    await ask("i feel faint");
    await tap("Settings");
    await tap("Erase all data");
    await tap("Yes, erase everything");
    await answer();
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  test("the store's token travels in the header", async () => {
    await ask(SWIM);
    expect(fetch.mock.lastCall[1].headers.Authorization).toBe(
      "Bearer test-token-yearly",
    );
  });

  test("the daily limit shows nothing to buy", async () => {
    fetch.mockResolvedValueOnce(new Response("", { status: 429 }));
    await ask(SWIM);
    expect(
      heading("You're subscribed. Bloom can answer more tomorrow."),
    ).toBeOnTheScreen();
    expect(text(/^Weekly|^Yearly/)).toBeNull();
  });
});

test("the free question ends with the trial", async () => {
  await openApp("/ask", { daysIn: 3 });
  await ask(SWIM);
  expect(paywall()).toBeOnTheScreen();
});

describe("an urgent question", () => {
  const URGENT = "i wanna die";
  const helpCard = () => heading("Tell a trusted adult now");

  test.each([
    ["offline", {}, goOffline],
    ["past the server's limit", {}, () => goOnline({ freeDailyLimit: 0 })],
    ["before any answer", {}, stallNextRequest],
    [
      "with the free question used",
      { entitlement: { freeQuestionsUsed: 1 } },
      goOnline,
    ],
    ["after the trial", { daysIn: 3 }, goOnline],
  ])("gets the help card %s", async (_, saved, setNetwork) => {
    setNetwork();
    await openApp("/ask", saved);
    await ask(URGENT);
    expect(helpCard()).toBeOnTheScreen();
    expect(paywall()).toBeNull();
  });

  test("gets the help card while another question is under way", async () => {
    await openApp("/ask");
    stallNextRequest();
    await ask(SWIM);
    await ask(URGENT);
    expect(helpCard()).toBeOnTheScreen();
  });

  test("is announced each time, with nothing to cut it short", async () => {
    goOffline();
    await openApp("/ask");
    await ask(URGENT);
    await ask(URGENT);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ["Tell a trusted adult now"],
      ["Tell a trusted adult now"],
    ]);
  });

  test("that only the model notices is treated alike", async () => {
    goOnline({
      provider: { answer: async () => ({ text: "Oh.", urgent: true }) },
    });
    await openApp("/ask");
    await ask("I wrote letters to everyone");
    expect(helpCard()).toBeOnTheScreen();
    expect(await storedData("entitlement")).toMatchObject({
      freeQuestionsUsed: 0,
    });
  });

  test("does not use the free question up", async () => {
    await openApp("/ask");
    await ask(URGENT);
    expect(text(/I'm glad you told me/)).toBeOnTheScreen();
    await ask(SWIM);
    expect(swimAnswer()).toBeOnTheScreen();
  });

  test("stays on the phone when she may not ask", async () => {
    await openApp("/ask", { daysIn: 3 });
    await ask(URGENT);
    expect(fetch).not.toHaveBeenCalled();
  });
});
