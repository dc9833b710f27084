import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { usePreventScreenCapture } from "expo-screen-capture";
import { Platform } from "react-native";
import { HOUR, SECOND } from "@/constants/time";
import {
  button,
  enterCode,
  heading,
  openApp,
  picture,
  restart,
  tap,
  text,
  typeInto,
} from "@/test/app";
import { starts } from "@/test/logs";
import {
  appBecomes,
  awayFor,
  clockShows,
  pressAndroidBack,
  storedData,
  wait,
  wholeStorage,
} from "@/test/phone";

const CODE = "0472";
const locked = { code: CODE, logs: starts("2027-01-04") };

const keypad = () => heading("Enter your secret code");
const guessWrong = (times) => enterCode("1111".repeat(times));
const privateWords = () =>
  screen.queryAllByText(/period|January|Flow/, { includeHiddenElements: true });

test("the right code opens Today", async () => {
  await openApp("/", locked);
  await enterCode(CODE);
  expect(heading("Today")).toBeOnTheScreen();
});

test("a slip can be deleted", async () => {
  await openApp("/", locked);
  await enterCode("09");
  await tap("Delete the last digit");
  await enterCode("472");
  expect(heading("Today")).toBeOnTheScreen();
});

test("wrong tries outlast a restart", async () => {
  await openApp("/", locked);
  await guessWrong(4);
  await restart();
  await guessWrong(1);
  expect(button("0")).toBeDisabled();
});

describe("after five wrong codes", () => {
  beforeEach(async () => {
    await openApp("/", locked);
    await guessWrong(5);
  });

  test("the keypad waits 30 s before the right code opens Today", async () => {
    await wait(29 * SECOND);
    expect(button("0")).toBeDisabled();
    await wait(SECOND);
    await enterCode(CODE);
    expect(heading("Today")).toBeOnTheScreen();
  });

  test("a countdown shows", async () => {
    await wait(12 * SECOND);
    expect(text(/Try again in 18 seconds/)).toBeOnTheScreen();
  });

  test("a restart does not end the wait", async () => {
    await wait(10 * SECOND);
    await restart();
    expect(text(/Try again in 20 seconds/)).toBeOnTheScreen();
  });

  test("a clock moved back makes the wait no longer than 30 s", async () => {
    clockShows("2026-06-01T12:00");
    await restart();
    expect(button("0")).toBeDisabled();
    await wait(30 * SECOND);
    expect(button("0")).toBeEnabled();
  });
});

describe("once unlocked", () => {
  beforeEach(async () => {
    await openApp("/", locked);
    await enterCode(CODE);
  });

  test("59 s in the background does not lock", async () => {
    await awayFor(59 * SECOND);
    expect(heading("Today")).toBeOnTheScreen();
  });

  test("60 s in the background locks", async () => {
    await awayFor(60 * SECOND);
    expect(keypad()).toBeOnTheScreen();
    expect(privateWords()).toEqual([]);
  });

  test("a clock moved to before she left locks", async () => {
    await awayFor(-HOUR);
    expect(keypad()).toBeOnTheScreen();
  });

  test("a clock moved back to just after she left locks", async () => {
    const left = Date.now();
    await appBecomes("background");
    await wait(HOUR);
    clockShows(left + SECOND);
    await appBecomes("active");
    expect(keypad()).toBeOnTheScreen();
  });

  test("the app covers itself while it is not active", async () => {
    await appBecomes("inactive");
    expect(picture("Petalhop")).toBeOnTheScreen();
    expect(heading("Today")).toBeNull();
  });

  test("only Android is told to keep it out of recent apps", () => {
    expect(usePreventScreenCapture.mock.calls.length > 0).toBe(
      Platform.OS === "android",
    );
  });

  test("an open dialog goes away with the lock", async () => {
    await tap("Settings");
    await tap("Erase all data");
    await awayFor(HOUR);
    expect(heading("Erase everything?")).toBeNull();
    await enterCode(CODE);
    expect(heading("Today")).toBeOnTheScreen();
  });
});

test("a link that launches the app shows nothing while it is locked", async () => {
  await openApp("/day/2027-01-04", locked);
  expect(keypad()).toBeOnTheScreen();
  expect(privateWords()).toEqual([]);
});

test("a link that arrives later shows nothing while it is locked", async () => {
  await openApp("/", locked);
  await act(async () => router.navigate("/day/2027-01-04"));
  expect(keypad()).toBeOnTheScreen();
  expect(privateWords()).toEqual([]);
});

test("a day linked to while locked can be closed after unlocking", async () => {
  await openApp("/", locked);
  await act(async () => router.navigate("/day/2027-01-04"));
  await enterCode(CODE);
  await tap("Close");
  expect(heading("Today")).toBeOnTheScreen();
});

describe("Forgot code", () => {
  async function confirmWith(word) {
    await typeInto("Type RESET to erase everything", word);
    await tap("Erase all data");
  }

  beforeEach(async () => {
    await openApp("/", locked);
    await tap("Forgot code");
  });

  test.each(["RESET", " reset "])("%j erases everything", async (word) => {
    await confirmWith(word);
    expect(heading("Hi, I'm Bloom!")).toBeOnTheScreen();
    expect(await wholeStorage()).toEqual({});
  });

  test("another word erases nothing", async () => {
    await confirmWith("RESE");
    expect(screen.getByRole("alert")).toHaveTextContent(
      /Nothing has been erased/,
    );
    expect(await storedData("logs")).toEqual(locked.logs);
  });

  test("a failed erase does not open the lock", async () => {
    AsyncStorage.removeItem.mockRejectedValueOnce(new Error("busy"));
    await confirmWith("RESET");
    await tap("Back to the app");
    expect(keypad()).toBeOnTheScreen();
  });

  test("Android's Back returns to the keypad", async () => {
    await pressAndroidBack();
    expect(keypad()).toBeOnTheScreen();
  });
});
