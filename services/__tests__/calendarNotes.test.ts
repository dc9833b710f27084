import {
  careReason,
  findForgottenDays,
  isOnlySpotting,
} from "@/services/calendarNotes";
import { findPeriods } from "@/services/periods";
import { flows, log } from "@/test/logs";

const askedAbout = (logs) =>
  findForgottenDays(
    findPeriods(logs),
    new Map(logs.map((each) => [each.date, each])),
  ).map((day) => Number(day.slice(-2)));

test.each([
  ["two unlogged days", "M M _ _ M", [6, 7]],
  ["a break logged as none", "M M N N M", []],
  ["a break with one day logged as none", "M M _ N _ M", []],
  ["one unlogged day", "M _ M", []],
  ["spotting inside the break", "M _ _ S M", [5, 6]],
  ["a break after trailing spotting", "M _ S _ _ M", [7, 8]],
  ["a start on the tenth day", "MMMMMMM _ _ M", [11, 12]],
  ["a start on the eleventh day", "MMMMMMMM _ _ M", []],
  ["two breaks", "M _ _ M _ _ M", [8, 9]],
])("with %s (%s), the forgotten days of January are %j", (_, pattern, days) => {
  expect(askedAbout(flows(pattern))).toEqual(days);
});

test("a day with only a mood counts as forgotten", () => {
  expect(
    askedAbout([...flows("M M _ _ M"), log("2027-01-06", { mood: "sad" })]),
  ).toEqual([6, 7]);
});

test.each([
  ["no start", "S", "2027-12-01", null],
  ["7 period days", "MMMMMMM SS", "2027-01-20", null],
  ["8 period days", "MMMMMMMM", "2027-01-20", "longPeriod"],
  ["89 days since the start", "M", "2027-04-03", null],
  ["90 days since a long period", "MMMMMMMM", "2027-04-04", "longGap"],
  ["90 days since the start", "M", "2027-04-04", "longGap"],
])("the care note with %s", (_, pattern, today, reason) => {
  expect(careReason(findPeriods(flows(pattern)), today)).toBe(reason);
});

test.each([
  ["S S", true],
  ["S M", false],
  ["N", false],
])("%s is only spotting: %s", (pattern, expected) => {
  const logs = flows(pattern);
  expect(isOnlySpotting(findPeriods(logs), logs)).toBe(expected);
});
