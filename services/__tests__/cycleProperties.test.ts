import fc from "fast-check";
import { findForgottenDays } from "@/services/calendarNotes";
import { findCycles } from "@/services/cycles";
import { withChange } from "@/services/dayLog";
import { findPeriods } from "@/services/periods";
import { predict } from "@/services/prediction";
import { cyclesLasting, flows } from "@/test/logs";
import { daysFrom } from "@/utils/days";

fc.configureGlobal({ seed: 20270104, numRuns: 300 });

const anyLogs = fc
  .array(fc.constantFrom(..."HMLSSN______"), { maxLength: 120, size: "max" })
  .map((letters) => flows(letters.join("")));

const anyPrediction = fc
  .array(fc.integer({ min: 3, max: 120 }))
  .map((lengths) => predict(findCycles(cyclesLasting(lengths))));

const always = (arbitrary, check) => fc.assert(fc.property(arbitrary, check));

test("the order of logging makes no difference", () => {
  const withShuffled = anyLogs.chain((logs) =>
    fc.tuple(
      fc.constant(logs),
      fc.shuffledSubarray(logs, { minLength: logs.length }),
    ),
  );
  always(withShuffled, ([logs, shuffled]) => {
    expect(findCycles(shuffled)).toEqual(findCycles(logs));
  });
});

test("every start is a period day", () => {
  always(anyLogs, (logs) => {
    for (const { startDate } of findCycles(logs)) {
      expect(logs.find((log) => log.date === startDate).flow).toMatch(
        /light|medium|heavy/,
      );
    }
  });
});

test("a later log never moves an earlier start", () => {
  const startsOf = (logs) => findCycles(logs).map((cycle) => cycle.startDate);
  always(anyLogs, (logs) => {
    const earlier = startsOf(logs.slice(0, -1));
    expect(startsOf(logs).slice(0, earlier.length)).toEqual(earlier);
  });
});

test("the average stays within the counted range", () => {
  always(anyPrediction, ({ avgLength }) => {
    expect(avgLength).toBeGreaterThanOrEqual(15);
    expect(avgLength).toBeLessThanOrEqual(60);
  });
});

test("the window is centred on the guess", () => {
  always(anyPrediction, ({ windowStart, nextStart, windowEnd }) => {
    expect([
      daysFrom(windowStart, nextStart),
      daysFrom(nextStart, windowEnd),
    ]).toEqual([3, 3]);
  });
});

test.each(["light", "none"])(
  "forgotten days filled with %s are not asked about again",
  (flow) => {
    const asked = (logs) =>
      findForgottenDays(
        findPeriods(logs),
        new Map(logs.map((log) => [log.date, log])),
      );
    always(anyLogs, (logs) => {
      const days = asked(logs);
      const filled = days.reduce(
        (all, day) => withChange(all, day, { flow }, 0),
        logs,
      );
      expect(asked(filled).filter((day) => days.includes(day))).toEqual([]);
    });
  },
);
