import { SECOND } from "@/constants/time";
import {
  checkbox,
  choose,
  heading,
  openApp,
  openTab,
  picture,
  press,
  tap,
  text,
} from "@/test/app";
import { starts } from "@/test/logs";
import { awayUntil, pressAndroidBack, storedData, wait } from "@/test/phone";

const streakOf = (current, lastLogDate = "2027-01-03") => ({
  streak: { current, best: current, lastLogDate },
});

async function pickFirstOfJanuary() {
  await tap("Another day");
  await tap("Friday 1 January");
}

test("a full log takes three taps from launch", async () => {
  await openApp("/");
  await choose("Medium");
  await choose("Calm");
  await press(checkbox("Cramps"));
  expect(await storedData("logs")).toMatchObject([
    { date: "2027-01-04", flow: "medium", mood: "calm", body: ["cramps"] },
  ]);
});

test("a streak that reaches 3 gets the full shower", async () => {
  await openApp("/", streakOf(2));
  await choose("Happy");
  expect(text("3 days in a row")).toBeOnTheScreen();
  expect(picture("A shower of confetti")).toBeOnTheScreen();
});

test("a streak that reaches 4 gets a little confetti", async () => {
  await openApp("/", streakOf(3));
  await choose("Happy");
  expect(picture("A little confetti")).toBeOnTheScreen();
});

test("the day's second log gets no confetti", async () => {
  await openApp("/", streakOf(2));
  await choose("Happy");
  await wait(5 * SECOND);
  await choose("Light");
  expect(picture(/confetti/)).toBeNull();
});

test("a broken streak gets no comment", async () => {
  await openApp("/", streakOf(9, "2027-01-02"));
  expect(text(/in a row/)).toBeNull();
});

test("the bunny goes from sleepy through cheering to happy", async () => {
  await openApp("/");
  expect(picture("Bloom the bunny is sleepy")).toBeOnTheScreen();
  await choose("Sad");
  expect(picture("Bloom the bunny is cheering")).toBeOnTheScreen();
  await wait(5 * SECOND);
  expect(picture("Bloom the bunny is happy")).toBeOnTheScreen();
});

describe("long after the window", () => {
  beforeEach(async () => {
    await openApp("/", { now: "2027-03-19T12:00", logs: starts("2027-01-04") });
  });

  test("Today says that longer gaps are common", () => {
    expect(
      text(
        "Bloom guessed around 1 February. Longer gaps are common in the first years.",
      ),
    ).toBeOnTheScreen();
  });

  test("Today shows nothing alarming", () => {
    expect(text(/-\d|late|overdue|missed/i)).toBeNull();
  });
});

test("after a night in the background, a tap logs the new day", async () => {
  await openApp("/", { now: "2027-01-04T22:00" });
  await awayUntil("2027-01-05T07:00");
  await choose("Calm");
  expect(await storedData("logs")).toMatchObject([{ date: "2027-01-05" }]);
});

test("Android's Back closes the day picker", async () => {
  await openApp("/");
  await tap("Another day");
  await pressAndroidBack();
  expect(heading("Monday 4 January")).toBeOnTheScreen();
});

describe("with an earlier day picked", () => {
  beforeEach(async () => {
    await openApp("/", streakOf(2));
    await pickFirstOfJanuary();
  });

  test("it is plain which day is being logged", () => {
    expect(heading("Friday 1 January")).toBeOnTheScreen();
    expect(text("You're logging an earlier day")).toBeOnTheScreen();
  });

  test("a tap logs that day", async () => {
    await choose("Light");
    expect(await storedData("logs")).toMatchObject([{ date: "2027-01-01" }]);
  });

  test("a tap leaves the streak alone", async () => {
    await choose("Light");
    expect(text("2 days in a row")).toBeOnTheScreen();
  });

  test("leaving the tab goes back to today", async () => {
    await openTab("Learn");
    await openTab("Today");
    expect(heading("Monday 4 January")).toBeOnTheScreen();
  });

  test("leaving the app goes back to today", async () => {
    await awayUntil("2027-01-04T15:00");
    expect(heading("Monday 4 January")).toBeOnTheScreen();
  });
});
