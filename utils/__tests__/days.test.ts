import { dayAt, daysFrom, isDay, plusDays, plusMonths } from "@/utils/days";

test.each([
  ["Europe/Oslo", "2027-01-05T00:30+01:00"],
  ["America/Los_Angeles", "2027-01-05T20:00-08:00"],
  ["Pacific/Kiritimati", "2027-01-05T00:00+14:00"],
  ["Pacific/Pago_Pago", "2027-01-05T23:59-11:00"],
])("in %s, %s falls on the local day", (zone, instant) => {
  travelTo(zone);
  expect(dayAt(Date.parse(instant))).toBe("2027-01-05");
});

describe.each([
  ["Europe/Oslo", "2027-03-27", "2027-03-29"],
  ["America/Los_Angeles", "2027-11-06", "2027-11-08"],
  ["America/Santiago", "2027-09-05", "2027-09-07"],
])("across a clock change in %s", (zone, before, after) => {
  beforeEach(() => travelTo(zone));

  test("days are counted whole", () => {
    expect(daysFrom(before, after)).toBe(2);
  });

  test("adding days lands on the right day", () => {
    expect(plusDays(before, 2)).toBe(after);
  });
});

test("the month after December is in the next year", () => {
  expect(plusMonths("2026-12-01", 1)).toBe("2027-01-01");
});

test("a leap day is a day", () => {
  expect(isDay("2028-02-29")).toBe(true);
});

test.each([
  "2027-02-29",
  "2027-13-01",
  "2027-1-4",
  "2027-01-04T10:00",
  "soon",
  "",
])("%j is not a day", (text) => {
  expect(isDay(text)).toBe(false);
});
