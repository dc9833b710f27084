import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { MINUTE } from "@/constants/time";
import { button, choose, heading, openApp, restart, tap } from "@/test/app";
import { flows, log, starts } from "@/test/logs";
import { awayUntil, phoneSpeaks, storedData, wait } from "@/test/phone";

const hidden = { includeHiddenElements: true };

/** Drags a finger over the grid, and lets go if the grid took the gesture. */
async function drag(dx, dy) {
  let grid = heading("January 2027");
  while (!grid.props.onMoveShouldSetResponderCapture) grid = grid.parent;
  const moved = (time) => ({
    nativeEvent: { touches: [{}] },
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: time,
      touchBank: [
        {
          touchActive: true,
          currentTimeStamp: time,
          previousPageX: 0,
          previousPageY: 0,
          currentPageX: dx,
          currentPageY: dy,
        },
      ],
    },
  });
  await act(async () => {
    if (!grid.props.onMoveShouldSetResponderCapture(moved(1))) return;
    grid.props.onResponderGrant(moved(1));
    grid.props.onResponderMove(moved(2));
    grid.props.onResponderRelease(moved(2));
  });
}

test.each([
  ["Friday 1 January, heavy flow"],
  ["Saturday 2 January, spotting"],
  ["Sunday 3 January, feelings logged"],
  ["Monday 4 January, today"],
  ["Tuesday 26 January, might start around now"],
  ["Friday 29 January, might start around now, Bloom's best guess"],
])("a screen reader hears: %s", async (label) => {
  await openApp("/calendar", {
    logs: [...flows("H S", "2027-01-01"), log("2027-01-03", { mood: "calm" })],
  });
  expect(button(label)).toBeOnTheScreen();
});

test.each([
  ["left", -80, 0, "February 2027"],
  ["right", 80, 0, "December 2026"],
  ["mostly down", 40, 120, "January 2027"],
])("a swipe %s shows the right month", async (_, dx, dy, month) => {
  await openApp("/calendar");
  await drag(dx, dy);
  expect(heading(month)).toBeOnTheScreen();
});

test("one tap leads back to this month", async () => {
  await openApp("/calendar");
  await tap("Next month");
  await tap("Next month");
  await tap("Back to this month");
  expect(heading("January 2027")).toBeOnTheScreen();
});

test("a turned month is announced in her language only", async () => {
  phoneSpeaks("nb-NO");
  await openApp("/calendar");
  await tap("Neste måned");
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ["Februar 2027"],
  ]);
});

test.each([
  ["en-US", 1, "Sun"],
  ["en-GB", 2, "Mon"],
  ["da-US", 1, "Man"],
])(
  "in %s, with first weekday %i, the week starts on %s",
  async (tag, firstWeekday, name) => {
    phoneSpeaks(tag, firstWeekday);
    await openApp("/calendar");
    expect(
      screen.getAllByText(/^(Sun|Mon|Søn|Man)$/, hidden)[0],
    ).toHaveTextContent(name);
  },
);

test.each(["Happy", "Heavy"])(
  "choosing %s on a light day redraws that day alone",
  async (choice) => {
    // React gives a view new props each time that it is drawn.
    const drawnDays = () =>
      screen
        .getAllByLabelText(/^\w+day \d+ January/, hidden)
        .map((day) => day.props);
    await openApp("/calendar", { logs: flows("L") });
    const before = drawnDays();

    await tap(/^Monday 4 January/);
    await choose(choice);
    await tap("Close");

    expect(before).toHaveLength(31);
    expect(drawnDays().filter((props) => !before.includes(props))).toHaveLength(
      1,
    );
  },
);

test("at midnight the ring moves on, into a new month", async () => {
  await openApp("/calendar", { now: "2027-01-31T23:59" });
  await wait(MINUTE);
  expect(button("Monday 1 February, today")).toBeOnTheScreen();
});

test("the ring moves on when the app comes back on a later day", async () => {
  await openApp("/calendar");
  await awayUntil("2027-01-06T08:00");
  expect(button("Wednesday 6 January, today")).toBeOnTheScreen();
});

test.each([
  ["Europe/Oslo", "00:30"],
  ["Pacific/Auckland", "00:30"],
  ["America/Los_Angeles", "20:00"],
])("in %s a log made at %s lands on the local day", async (zone, time) => {
  travelTo(zone);
  await openApp("/calendar", { now: `2027-02-01T${time}` });
  await tap("Monday 1 February, today");
  await choose("Light");
  expect(await storedData("logs")).toMatchObject([{ date: "2027-02-01" }]);
});

test("a log stays on its day after travel, even if that is now tomorrow", async () => {
  await openApp("/calendar", {
    now: "2027-01-05T00:30",
    logs: starts("2027-01-05"),
  });
  travelTo("America/Los_Angeles");
  await restart("/calendar");
  expect(button("Monday 4 January, today")).toBeOnTheScreen();
  expect(button("Tuesday 5 January, medium flow")).toBeOnTheScreen();
});
