import { screen } from "@testing-library/react-native";
import {
  button,
  choose,
  heading,
  launch,
  openApp,
  openTab,
  restart,
  tap,
  text,
} from "@/test/app";
import { cyclesLasting, flows, starts } from "@/test/logs";

const filledDays = () =>
  screen.queryAllByRole("button", { name: /(light|medium|heavy) flow/ });
const dottedDays = () =>
  screen
    .queryAllByRole("button", { name: /might start around now/ })
    .map((day) => day.props.accessibilityLabel.match(/\d+ \w+/)[0]);

describe("on a fresh install, with the question skipped", () => {
  beforeEach(async () => {
    await launch();
    await tap("Let's start");
  });

  test("Today has no prediction", () => {
    expect(text("Log your first day when it comes.")).toBeOnTheScreen();
  });

  test("the Calendar marks no day", async () => {
    await openTab("Calendar");
    expect(button("Monday 4 January, today")).toBeOnTheScreen();
    expect([...filledDays(), ...dottedDays()]).toEqual([]);
  });

  test("the Calendar already has the irregular note", async () => {
    await openTab("Calendar");
    expect(heading("Early cycles can be irregular")).toBeOnTheScreen();
  });
});

describe("after a first medium day", () => {
  beforeEach(async () => {
    await openApp("/calendar");
    await tap("Monday 4 January, today");
    await choose("Medium");
    await tap("Close");
  });

  test("today is filled", () => {
    expect(button("Monday 4 January, today, medium flow")).toBeOnTheScreen();
  });

  test("seven days are dotted around 28 days on", async () => {
    expect(dottedDays()).toEqual(["29 January", "30 January", "31 January"]);
    await tap("Show February");
    expect(dottedDays()).toEqual([
      "1 February",
      "2 February",
      "3 February",
      "4 February",
    ]);
  });

  test("the irregular note shows", () => {
    expect(heading("Early cycles can be irregular")).toBeOnTheScreen();
  });

  test("28 days is called a starting guess", () => {
    expect(text("28 days is only a starting guess.")).toBeOnTheScreen();
  });

  test("it is all still there after a restart", async () => {
    await restart("/calendar");
    expect(filledDays()).toHaveLength(1);
    expect(heading("Maybe around 1 February")).toBeOnTheScreen();
  });
});

test("starts on 1 January, 30 January and 1 March give 30 days and 31 March", async () => {
  async function logStart(day) {
    await tap(day);
    await choose("Medium");
    await tap("Close");
  }
  await openApp("/calendar", { now: "2027-03-24T12:00" });
  await logStart(/^Monday 1 March/);
  await tap("Previous month");
  await tap("Previous month");
  await logStart(/^Friday 1 January/);
  await logStart(/^Saturday 30 January/);

  expect(heading("Maybe around 31 March")).toBeOnTheScreen();
  expect(text("Perhaps 28 March to 3 April.")).toBeOnTheScreen();
  expect(text("Your cycles average 30 days.")).toBeOnTheScreen();
});

test.each([
  [
    "2027-01-05",
    "Day 2 of your period. The next might start in about 27 days.",
  ],
  ["2027-01-27", "Bloom thinks it might start in about 5 days."],
  ["2027-02-03", "It might start any day now."],
  [
    "2027-02-05",
    "Bloom guessed around 1 February. Longer gaps are common in the first years.",
  ],
])("on %s the card says: %s", async (day, words) => {
  await openApp("/calendar", { now: `${day}T12:00`, logs: flows("M M") });
  expect(text(words)).toBeOnTheScreen();
});

test("the window does not roll forward by itself", async () => {
  await openApp("/calendar", {
    now: "2027-03-01T12:00",
    logs: starts("2027-01-04"),
  });
  expect(dottedDays()).toEqual([]);
});

test("three even cycles end the irregular note", async () => {
  await openApp("/calendar", {
    logs: cyclesLasting([26, 31, 24], "2026-10-01"),
  });
  expect(text("Your cycles average 27 days.")).toBeOnTheScreen();
  expect(heading("Early cycles can be irregular")).toBeNull();
});
