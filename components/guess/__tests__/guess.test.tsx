import { screen } from "@testing-library/react-native";
import { openApp, tap, text } from "@/test/app";
import { starts } from "@/test/logs";

async function openGuess(...days) {
  await openApp("/calendar", {
    now: "2027-03-24T12:00",
    logs: starts(...days),
  });
  await tap("How did Bloom guess?");
}

test.each([
  [
    ["2027-03-01"],
    "With no cycle to count yet, Bloom starts with 28 days and guesses 29 March.",
  ],
  [
    ["2027-01-29", "2027-03-01"],
    "Your one counted cycle lasted 31 days, so Bloom guesses 1 April.",
  ],
  [
    ["2027-01-01", "2027-01-30", "2027-03-01"],
    "Your 2 counted cycles average 30 days, so Bloom guesses 31 March.",
  ],
])("starts on %j are explained with her own numbers", async (days, middle) => {
  await openGuess(...days);
  expect(
    text(
      `Your last period began on 1 March. ${middle} It may well come earlier or later.`,
    ),
  ).toBeOnTheScreen();
});

test("her cycles are listed newest first, with whether each counted", async () => {
  await openGuess("2026-10-18", "2027-01-01", "2027-01-12", "2027-03-01");
  expect(
    screen.getAllByRole("listitem").map((row) => row.props["aria-label"]),
  ).toEqual([
    "1 March, Day 24, The one you are in now",
    "12 January, 48 days, Counted",
    "1 January, 11 days, A short gap, so not counted",
    "18 October 2026, 75 days, A long gap, so not counted",
  ]);
});
