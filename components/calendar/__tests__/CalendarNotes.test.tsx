import { button, heading, openApp, tap, text } from "@/test/app";
import { flows } from "@/test/logs";

const QUESTION = "Were 6 and 7 January period days too?";
const withBreak = { now: "2027-01-08T12:00", logs: flows("M M _ _ M") };

test("Yes to the forgotten days joins the period up", async () => {
  await openApp("/calendar", withBreak);
  expect(heading(QUESTION)).toBeOnTheScreen();
  await tap("Yes");
  expect(button("Wednesday 6 January, light flow")).toBeOnTheScreen();
  expect(heading("Maybe around 1 February")).toBeOnTheScreen();
});

test("No to the forgotten days ends the question", async () => {
  await openApp("/calendar", withBreak);
  await tap("No");
  expect(button("Thursday 7 January, no flow")).toBeOnTheScreen();
  expect(heading(QUESTION)).toBeNull();
});

test("nothing is asked while logging is locked", async () => {
  await openApp("/calendar", { ...withBreak, daysIn: 4 });
  expect(heading(QUESTION)).toBeNull();
});

test("an eighth period day brings the care note", async () => {
  await openApp("/calendar", {
    now: "2027-01-11T12:00",
    logs: flows("MMMMMMMM"),
  });
  expect(text(/more than 7 period days.*trusted adult/)).toBeOnTheScreen();
});

test("the care note for a long gap allows that she did not log", async () => {
  await openApp("/calendar", { now: "2027-04-04T12:00", logs: flows("M") });
  expect(text(/Maybe one just wasn't logged.*trusted adult/)).toBeOnTheScreen();
});

test("spotting alone brings the hint to choose Light", async () => {
  await openApp("/calendar", { logs: flows("S") });
  expect(
    text("If you think this is your period, choose Light."),
  ).toBeOnTheScreen();
});
