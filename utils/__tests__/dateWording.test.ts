import { createDateWording } from "@/utils/dateWording";

const wording = (language, phoneTag) =>
  createDateWording(language, phoneTag, "2027-02-10");

test.each([
  ["en", "en-GB", "and", "6, 7 and 8 January"],
  ["en", "en-US", "and", "January 6, 7 and 8"],
  ["en", "nb-NO", "and", "6, 7 and 8 January"],
  ["nb", "en-US", "og", "6., 7. og 8. januar"],
  ["da", "da-DK", "og", "6., 7. og 8. januar"],
])(
  "%s on a phone in %s names a shared month once",
  (language, tag, and, expected) => {
    expect(
      wording(language, tag).dates(
        ["2027-01-06", "2027-01-07", "2027-01-08"],
        and,
      ),
    ).toBe(expected);
  },
);

test("days in two months each name theirs", () => {
  expect(
    wording("en", "en-GB").dates(["2027-01-31", "2027-02-01"], "and"),
  ).toBe("31 January and 1 February");
});

test("a day in another year says the year", () => {
  expect(wording("en", "en-GB").date("2026-10-18")).toBe("18 October 2026");
});

test("a day reads the same west of UTC", () => {
  travelTo("America/Los_Angeles");
  expect(wording("en", "en-GB").date("2027-01-04")).toBe("4 January");
});
