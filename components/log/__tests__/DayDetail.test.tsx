import { screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import {
  button,
  checkbox,
  choose,
  heading,
  openApp,
  press,
  radio,
  tap,
} from "@/test/app";
import { flows, log } from "@/test/logs";
import { storedData } from "@/test/phone";

test("each tap is saved at once", async () => {
  await openApp("/day/2027-01-03");
  await choose("Light");
  await choose("Calm");
  await press(checkbox("Cramps"));
  await press(checkbox("Back ache"));
  expect(await storedData("logs")).toMatchObject([
    {
      date: "2027-01-03",
      flow: "light",
      mood: "calm",
      body: ["cramps", "backAche"],
    },
  ]);
});

test("a tap gives a small haptic", async () => {
  await openApp("/day/2027-01-03");
  await choose("Light");
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test("tapping the chosen mood again unsets it", async () => {
  await openApp("/day/2027-01-03", {
    logs: [log("2027-01-03", { flow: "light", mood: "sad" })],
  });
  await choose("Sad");
  expect(radio("Sad")).not.toBeChecked();
  expect(radio("Light")).toBeChecked();
});

test("a day with nothing left on it is removed", async () => {
  await openApp("/day/2027-01-04", { logs: flows("M") });
  await choose("Medium");
  expect(await storedData("logs")).toEqual([]);
});

test("clearing a day leaves the other days", async () => {
  await openApp("/day/2027-01-04", { logs: flows("L M", "2027-01-03") });
  await tap("Clear this day");
  expect(await storedData("logs")).toEqual(flows("L", "2027-01-03"));
});

test("a past period is filled in day by day", async () => {
  await openApp("/day/2026-12-31");
  await choose("Medium");
  await tap("Next day");
  await choose("Light");
  expect(heading("Day 2 of your period")).toBeOnTheScreen();
  await tap("Previous day");
  expect(heading("Day 1 of your period")).toBeOnTheScreen();
});

test("a future day opens without log buttons", async () => {
  await openApp("/day/2027-01-05");
  expect(heading("This day hasn't come yet")).toBeOnTheScreen();
  expect(screen.queryAllByRole("radio")).toEqual([]);
});

test("a log that a wrong clock left in the future can be cleared", async () => {
  await openApp("/day/2027-06-01", { logs: flows("M", "2027-06-01") });
  await tap("Clear this day");
  expect(await storedData("logs")).toEqual([]);
});

test("closing returns to the month she was looking at, up to date", async () => {
  await openApp("/calendar");
  await tap("Previous month");
  await tap(/ 10 December/);
  await choose("Heavy");
  await tap("Close");
  expect(button(/ 10 December 2026, heavy flow/)).toBeOnTheScreen();
});

test("a day opened by a link can be closed", async () => {
  await openApp("/day/2027-01-03");
  await tap("Close");
  expect(heading("Today")).toBeOnTheScreen();
});

test("a link to a day that does not exist opens the Calendar", async () => {
  await openApp("/day/2026-02-30");
  expect(heading("January 2027")).toBeOnTheScreen();
});
