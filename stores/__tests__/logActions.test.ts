import { NO_ENTITLEMENT } from "@/services/access";
import { NOTHING_SAVED } from "@/storage/formats";
import { createLogActions } from "@/stores/logActions";
import { createAppStore } from "@/stores/state";
import { flows } from "@/test/logs";

const logs = flows("M M _ _ M");

function storeWithTrialFrom(day) {
  jest.useFakeTimers({ now: new Date("2027-01-08T12:00") });
  const entitlement = { ...NO_ENTITLEMENT, trialStartedAt: Date.parse(day) };
  return createAppStore({ ...NOTHING_SAVED, logs, entitlement }, {});
}

test("the store refuses a future day", () => {
  const store = storeWithTrialFrom("2027-01-08");
  expect(createLogActions(store).toggleFlow("2027-01-09", "light")).toBe(
    "futureDay",
  );
  expect(store.getState().logs).toBe(logs);
});

test.each([
  ["toggleFlow", ["2027-01-04", "light"]],
  ["toggleMood", ["2027-01-04", "sad"]],
  ["toggleBodyFeeling", ["2027-01-04", "acne"]],
  ["clearDay", ["2027-01-04"]],
  ["answerForgottenDays", [true]],
])("after the trial, %s changes nothing", (action, args) => {
  const store = storeWithTrialFrom("2027-01-01");
  expect(createLogActions(store)[action](...args)).toBe("needsSubscription");
  expect(store.getState().logs).toBe(logs);
});
