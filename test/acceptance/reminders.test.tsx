import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { choose, openApp, platform, tap, text } from "@/test/app";
import { starts } from "@/test/logs";
import { awayFor, holdNextCall, wait } from "@/test/phone";

const logs = starts("2027-01-04");
const on = { logs, settings: { remindersOn: true } };

const toggle = () => screen.getByLabelText("Remind me");
// Testing Library knows only iOS's switch. Android's calls its value `on`.
const isOn = () => toggle().props.value ?? toggle().props.on;
const dueTimes = () =>
  platform.reminders.scheduled.map(({ fireAt }) => new Date(fireAt));

async function switchTo(value) {
  fireEvent(toggle(), "valueChange", value);
  await wait();
}

test("two days before a guess of the 20th, a neutral reminder is due at 18:00", async () => {
  await openApp("/settings", { logs: starts("2026-12-23") });
  await switchTo(true);
  expect(platform.reminders.scheduled).toEqual([
    {
      fireAt: Date.parse("2027-01-18T18:00+01:00"),
      title: "A little heads-up from Bloom 🐰",
      body: "Maybe pack your kit today.",
    },
  ]);
});

describe("with permission denied", () => {
  beforeEach(async () => {
    platform.reminders.allowed = false;
    await openApp("/settings", { logs });
    await switchTo(true);
  });

  test("the toggle returns to off", () => {
    expect(isOn()).toBe(false);
    expect(dueTimes()).toEqual([]);
  });

  test("guidance leads to the phone's settings", async () => {
    expect(screen.getByRole("alert")).toHaveTextContent(
      /Allow them in your phone's settings/,
    );
    await tap("Open phone settings");
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

test("a start on 4 January makes it due on 30 January", async () => {
  await openApp("/settings", on);
  expect(dueTimes()).toEqual([new Date("2027-01-30T18:00")]);
  expect(text(/next reminder comes on 30 January/)).toBeOnTheScreen();
});

test("a new start on 29 January leaves one, on 21 February", async () => {
  await openApp("/", { ...on, now: "2027-01-29T12:00" });
  await choose("Medium");
  expect(dueTimes()).toEqual([new Date("2027-02-21T18:00")]);
});

test("turned on a minute too late, Settings says why none comes", async () => {
  await openApp("/settings", { logs, now: "2027-01-30T18:01" });
  await switchTo(true);
  expect(dueTimes()).toEqual([]);
  expect(text(/its moment has already passed/)).toBeOnTheScreen();
});

test("turned on before any start, Settings says why none comes", async () => {
  await openApp("/settings");
  await switchTo(true);
  expect(text(/Bloom needs one logged period/)).toBeOnTheScreen();
});

test("clearing the only start cancels it", async () => {
  await openApp("/day/2027-01-04", on);
  await tap("Clear this day");
  expect(dueTimes()).toEqual([]);
});

test("a log that leaves the guess alone does not reschedule it", async () => {
  await openApp("/", on);
  const schedule = jest.spyOn(platform.reminders, "schedule");
  await choose("Calm");
  expect(schedule).not.toHaveBeenCalled();
});

test("turning it off cancels it", async () => {
  await openApp("/settings", on);
  await switchTo(false);
  expect(dueTimes()).toEqual([]);
});

test("switching to Norsk rewrites it in Norwegian", async () => {
  await openApp("/settings", on);
  await choose("Norsk");
  expect(platform.reminders.scheduled).toMatchObject([
    { title: "Et lite hint fra Bloom 🐰" },
  ]);
});

test("quick changes over a slow scheduler leave only the last", async () => {
  await openApp("/settings", on);
  const { reminders } = platform;
  const schedule = reminders.schedule.bind(reminders);
  const finishScheduling = holdNextCall(
    jest.spyOn(reminders, "schedule"),
    schedule,
  );
  await choose("1 day");
  await choose("2 days");
  await choose("3 days");
  await finishScheduling();
  expect(dueTimes()).toEqual([new Date("2027-01-29T18:00")]);
});

test("after travel it is due at 18:00 in the new zone", async () => {
  await openApp("/", on);
  travelTo("America/Los_Angeles");
  await awayFor(0);
  expect(dueTimes()).toEqual([new Date("2027-01-30T18:00-08:00")]);
});

test("a permission taken away turns it off without a prompt", async () => {
  await openApp("/settings", on);
  platform.reminders.allowed = false;
  await awayFor(0);
  expect(isOn()).toBe(false);
  expect(platform.reminders).toMatchObject({ scheduled: [], prompts: 0 });
});

test("Settings promises no reminder that the phone failed to set", async () => {
  jest.spyOn(platform.reminders, "schedule").mockRejectedValue(new Error("no"));
  await openApp("/settings", on);
  expect(screen.getByRole("alert")).toHaveTextContent(
    /couldn't update the reminder/,
  );
  expect(text(/next reminder comes/)).toBeNull();
});
