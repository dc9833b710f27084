import { findCycles } from "@/services/cycles";
import { marksFor } from "@/services/dayMarks";
import { otherWindowMonth, outlookOn } from "@/services/outlook";
import { predict } from "@/services/prediction";
import { log, starts } from "@/test/logs";

// The window is 29 January to 4 February.
const prediction = predict(findCycles(starts("2027-01-04")));

test.each([
  ["2027-01-28", { kind: "beforeWindow", daysToNext: 4 }],
  ["2027-01-29", { kind: "insideWindow" }],
  ["2027-02-04", { kind: "insideWindow" }],
  ["2027-02-05", { kind: "afterWindow", guessed: "2027-02-01" }],
  ["2028-02-05", { kind: "afterWindow", guessed: "2027-02-01" }],
])("the outlook on %s is %j", (today, outlook) => {
  expect(outlookOn(today, prediction, null)).toEqual(outlook);
});

test("a period that runs past the guess has no count to the next", () => {
  expect(outlookOn("2027-02-02", prediction, 30)).toEqual({
    kind: "periodDay",
    day: 30,
    daysToNext: null,
  });
});

test.each([
  ["2026-11-01", "2027-02-01"],
  ["2027-01-01", "2027-02-01"],
  ["2027-02-01", "2027-01-01"],
])("from the month %s, more of the window is in %s", (shown, other) => {
  expect(otherWindowMonth(prediction, shown)).toBe(other);
});

test("a period day inside the window is not marked as a guess", () => {
  const day = "2027-01-30";
  expect(
    marksFor(day, day, log(day, { flow: "light" }), prediction),
  ).toMatchObject({ isToday: true, flow: "light", guess: null });
});
