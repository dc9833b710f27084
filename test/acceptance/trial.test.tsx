import { DAY, HOUR, MINUTE } from "@/constants/time";
import { fakeBilling, setStoreMode } from "@/dev/fakeBilling";
import {
  button,
  choose,
  heading,
  launch,
  openApp,
  radio,
  restart,
  tap,
  text,
} from "@/test/app";
import { starts } from "@/test/logs";
import {
  awayFor,
  clockShows,
  holdNextCall,
  storedData,
  wait,
} from "@/test/phone";

const logs = starts("2027-01-01");
const dayFour = { daysIn: 3, logs };
const paywall = () => heading("More time with Bloom");
const subscribed = () => text("You have the weekly subscription.");

describe("on day 4 without a subscription", () => {
  test("past logs are visible, with their prediction", async () => {
    await openApp("/calendar", dayFour);
    expect(button("Friday 1 January, medium flow")).toBeOnTheScreen();
    expect(heading("Maybe around 29 January")).toBeOnTheScreen();
  });

  test.each([
    ["a log button on Today", "/", () => choose("Happy")],
    ["a log button on Day Detail", "/day/2027-01-01", () => choose("Heavy")],
    ["clearing a day", "/day/2027-01-01", () => tap("Clear this day")],
  ])("%s opens the Paywall instead", async (_, url, change) => {
    await openApp(url, dayFour);
    await change();
    expect(paywall()).toBeOnTheScreen();
    expect(await storedData("logs")).toEqual(logs);
  });

  test("Learn's articles open", async () => {
    await openApp("/learn", dayFour);
    await tap(/^Cramps/);
    expect(heading("Things that can help")).toBeOnTheScreen();
  });
});

test("Settings shows the trial's time left", async () => {
  await openApp("/settings", { daysIn: 1 });
  expect(text("Free trial: 48 hours left.")).toBeOnTheScreen();
});

test("the trial ends while the app is open", async () => {
  await openApp("/settings");
  await awayFor(72 * HOUR - MINUTE);
  expect(text("Free trial: less than an hour left.")).toBeOnTheScreen();
  await wait(MINUTE);
  expect(text(/^The free trial has ended/)).toBeOnTheScreen();
});

test("a slow answer at launch does not undo a purchase", async () => {
  const answer = holdNextCall(
    jest.spyOn(fakeBilling, "getEntitlement"),
    () => null,
  );
  await openApp("/settings", dayFour);
  await tap("About the subscription");
  await tap(/^Weekly/);
  await answer();
  expect(subscribed()).toBeOnTheScreen();
});

test("a slow Restore does not undo a purchase", async () => {
  const answer = holdNextCall(jest.spyOn(fakeBilling, "restore"), () => null);
  await openApp("/settings", dayFour);
  await tap("Restore");
  await tap("About the subscription");
  await tap(/^Weekly/);
  await answer();
  expect(subscribed()).toBeOnTheScreen();
});

test("a subscriber who reinstalls is not asked to buy again", async () => {
  await fakeBilling.purchase("weekly");
  await launch();
  await tap("Let's start");
  await tap("Settings");
  expect(subscribed()).toBeOnTheScreen();
});

describe("with a weekly subscription", () => {
  const expiresAt = Date.parse("2027-01-11T12:00+01:00");

  beforeEach(async () => {
    await fakeBilling.purchase("weekly");
    await openApp("/settings", dayFour);
  });

  test("an unreachable store leaves access until expiresAt + 3 days", async () => {
    await setStoreMode("unreachable");
    clockShows(expiresAt + 3 * DAY - MINUTE);
    await restart();
    await choose("Happy");
    expect(radio("Happy")).toBeChecked();
  });

  test("an unreachable store leaves access no longer than that", async () => {
    await setStoreMode("unreachable");
    clockShows(expiresAt + 3 * DAY);
    await restart();
    await choose("Happy");
    expect(paywall()).toBeOnTheScreen();
  });

  test("a store that answers expired ends access at once", async () => {
    await setStoreMode("expired");
    await restart();
    await choose("Happy");
    expect(paywall()).toBeOnTheScreen();
  });

  test("Restore after Erase brings it back", async () => {
    await tap("Erase all data");
    await tap("Yes, erase everything");
    await setStoreMode("unreachable");
    await tap("Let's start");
    await tap("Settings");
    expect(subscribed()).toBeNull();
    await setStoreMode("succeed");
    await tap("Restore");
    expect(subscribed()).toBeOnTheScreen();
  });
});
