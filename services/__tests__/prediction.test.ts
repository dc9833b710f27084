import { findCycles } from "@/services/cycles";
import { predict, withStandings } from "@/services/prediction";
import { cyclesLasting, starts } from "@/test/logs";

const fromStarts = (days) => predict(findCycles(starts(...days.split(" "))));
const fromLengths = (...lengths) => predict(findCycles(cyclesLasting(lengths)));

test("there is no prediction before the first start", () => {
  expect(predict([])).toBeNull();
});

describe.each(["Europe/Oslo", "America/Los_Angeles", "Pacific/Auckland"])(
  "in %s",
  (zone) => {
    test.each([
      ["2027-01-04", 28, "2027-02-01", 0, true],
      ["2027-01-01 2027-01-30 2027-03-01", 30, "2027-03-31", 2, true],
      ["2027-01-04 2027-03-20", 28, "2027-04-17", 0, true],
      ["2026-09-01 2026-10-21 2026-12-12", 51, "2027-02-01", 2, true],
      [
        "2026-09-01 2026-10-06 2026-10-20 2026-11-25",
        36,
        "2026-12-31",
        2,
        true,
      ],
      [
        "2026-09-01 2026-09-27 2026-10-28 2026-11-21",
        27,
        "2026-12-18",
        3,
        false,
      ],
      ["2027-03-10 2027-04-07", 28, "2027-05-05", 1, true],
    ])(
      "starts on %s average %i days, to %s",
      (days, avgLength, nextStart, basedOnCycles, irregular) => {
        travelTo(zone);
        expect(fromStarts(days)).toMatchObject({
          avgLength,
          nextStart,
          basedOnCycles,
          irregular,
        });
      },
    );
  },
);

test.each([
  [14, 28, 0],
  [15, 15, 1],
  [60, 60, 1],
  [61, 28, 0],
])(
  "a lone length of %i gives an average of %i",
  (length, avgLength, basedOnCycles) => {
    expect(fromLengths(length)).toMatchObject({ avgLength, basedOnCycles });
  },
);

test("a seventh length pushes the oldest out of the average", () => {
  expect(fromLengths(58, 30, 30, 30, 30, 30, 30)).toMatchObject({
    avgLength: 30,
    basedOnCycles: 6,
  });
});

test("a length that is not counted takes none of the six places", () => {
  expect(fromLengths(36, 30, 30, 30, 90, 30, 30)).toMatchObject({
    avgLength: 31,
    basedOnCycles: 6,
  });
});

test("a spread of 9 days is regular", () => {
  expect(fromLengths(25, 30, 34).irregular).toBe(false);
});

test("a spread of 10 days is irregular", () => {
  expect(fromLengths(25, 30, 35).irregular).toBe(true);
});

test("a recent length that is not counted still widens the spread", () => {
  expect(fromLengths(28, 28, 28, 75).irregular).toBe(true);
});

test("an odd cycle stops mattering six cycles later", () => {
  expect(fromLengths(75, 28, 28, 28, 28, 28, 28).irregular).toBe(false);
});

test("the window can cross the end of the year", () => {
  expect(fromStarts("2026-12-03")).toMatchObject({
    windowStart: "2026-12-28",
    nextStart: "2026-12-31",
    windowEnd: "2027-01-03",
  });
});

test("the guess can land on a leap day", () => {
  expect(fromStarts("2028-02-01").nextStart).toBe("2028-02-29");
});

test("each cycle says whether it counted, or why not", () => {
  const cycles = findCycles(
    cyclesLasting([30, 14, 28, 28, 28, 28, 28, 61, 28]),
  );
  expect(
    withStandings(cycles)
      .map((cycle) => cycle.standing)
      .join(" "),
  ).toBe(
    "older short counted counted counted counted counted long counted current",
  );
});
