import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  button,
  heading,
  openApp,
  openTab,
  platform,
  restart,
  tap,
} from "@/test/app";
import { starts } from "@/test/logs";
import { pressAndroidBack, storedData, wholeStorage } from "@/test/phone";

const logs = starts("2027-01-04");
const confirm = () => tap("Yes, erase everything");

beforeEach(async () => {
  await openApp("/settings", {
    logs,
    settings: { remindersOn: true },
    streak: { current: 1, best: 1, lastLogDate: "2027-01-04" },
    chat: [
      { id: "a", role: "user", text: "Why?", status: "queued", createdAt: 0 },
    ],
  });
  await tap("Erase all data");
});

test("Erase returns to Welcome, with an empty Calendar after it", async () => {
  await confirm();
  expect(heading("Hi, I'm Bloom!")).toBeOnTheScreen();
  await tap("Let's start");
  await openTab("Calendar");
  expect(button("Monday 4 January, today")).toBeOnTheScreen();
});

test("nothing of hers is left after Erase", async () => {
  await confirm();
  expect(await wholeStorage()).toEqual({});
  expect(platform.reminders.scheduled).toEqual([]);
});

test("nothing of hers comes back with a restart", async () => {
  await confirm();
  await restart();
  expect(await wholeStorage()).toEqual({});
  expect(platform.reminders.scheduled).toEqual([]);
});

test("Erase also takes away a reminder that is already showing", async () => {
  const cancelAll = jest.spyOn(platform.reminders, "cancelAll");
  await confirm();
  expect(cancelAll).toHaveBeenCalled();
});

test("a screen reader cannot reach Settings behind the question", () => {
  expect(heading("Erase everything?")).toBeOnTheScreen();
  expect(heading("Settings")).toBeNull();
});

test.each([
  ["Cancel", () => tap("Cancel")],
  ["Android's Back", pressAndroidBack],
])("%s erases nothing", async (_, backOut) => {
  await backOut();
  expect(heading("Settings")).toBeOnTheScreen();
  expect(await storedData("logs")).toEqual(logs);
});

describe("when erasing fails", () => {
  beforeEach(async () => {
    AsyncStorage.removeItem.mockRejectedValueOnce(new Error("busy"));
    await confirm();
  });

  test("the app says so", () => {
    expect(heading("Erasing didn't finish")).toBeOnTheScreen();
  });

  test("Try again finishes it", async () => {
    await tap("Try again");
    expect(await wholeStorage()).toEqual({});
  });
});
