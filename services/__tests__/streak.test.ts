import { confettiFor, extendStreak, streakOn } from "@/services/streak";

const streak = { current: 4, best: 4, lastLogDate: "2026-12-31" };

test("a log on the next day adds one", () => {
  expect(extendStreak("2027-01-01", streak)).toEqual({
    current: 5,
    best: 5,
    lastLogDate: "2027-01-01",
  });
});

test("a log after a gap starts again from 1", () => {
  expect(extendStreak("2027-01-02", streak)).toEqual({
    current: 1,
    best: 4,
    lastLogDate: "2027-01-02",
  });
});

test("a day is counted once", () => {
  expect(extendStreak("2026-12-31", streak)).toBeNull();
});

test("travel back into yesterday does not break it", () => {
  expect(extendStreak("2026-12-30", streak)).toBeNull();
  expect(streakOn("2026-12-30", streak)).toBe(4);
});

test("a clock that was once set months ahead does not freeze it", () => {
  expect(extendStreak("2026-06-01", streak)).toMatchObject({ current: 1 });
});

test("only the four milestones get the full shower", () => {
  const lengths = Array.from({ length: 100 }, (_, index) => index + 1);
  expect(
    lengths.filter((current) => confettiFor({ current }) === "shower"),
  ).toEqual([3, 7, 14, 30]);
});
