import { findCycles } from "@/services/cycles";
import { flows, log, starts } from "@/test/logs";

const startsOf = (logs) => findCycles(logs).map((cycle) => cycle.startDate);

test.each([
  ["S S S", []],
  ["S M M M", ["2027-01-05"]],
  ["M _ M", ["2027-01-04"]],
  ["M N M", ["2027-01-04"]],
  ["M M S S L", ["2027-01-04"]],
  ["M M _ _ M", ["2027-01-04", "2027-01-08"]],
  ["M M N N M", ["2027-01-04", "2027-01-08"]],
  ["M _ _ S M", ["2027-01-04", "2027-01-08"]],
  [`M M ${"S".repeat(20)} M`, ["2027-01-04", "2027-01-26"]],
  ["L", ["2027-01-04"]],
  ["H", ["2027-01-04"]],
])("from 4 January, %s starts cycles on %j", (pattern, expected) => {
  expect(startsOf(flows(pattern))).toEqual(expected);
});

test("spotting on a cycle's tenth day still belongs to its period", () => {
  expect(startsOf(flows("M SSSSSSSSS _ M"))).toEqual(["2027-01-04"]);
});

test("spotting on a cycle's eleventh day no longer belongs to its period", () => {
  expect(startsOf(flows("M SSSSSSSSSS _ M"))).toEqual([
    "2027-01-04",
    "2027-01-16",
  ]);
});

test("feelings alone start nothing", () => {
  expect(
    findCycles([log("2027-01-04", { mood: "sad", body: ["cramps"] })]),
  ).toEqual([]);
});

test("a cycle runs to the day before the next start", () => {
  expect(findCycles(starts("2027-01-01", "2027-01-30"))).toEqual([
    { startDate: "2027-01-01", endDate: "2027-01-29", lengthDays: 29 },
    { startDate: "2027-01-30", endDate: null, lengthDays: null },
  ]);
});

test("a leap day counts towards a cycle's length", () => {
  expect(findCycles(starts("2028-02-01", "2028-03-01"))[0]).toEqual({
    startDate: "2028-02-01",
    endDate: "2028-02-29",
    lengthDays: 29,
  });
});
