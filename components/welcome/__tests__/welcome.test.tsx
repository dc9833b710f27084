import {
  button,
  choose,
  heading,
  launch,
  restart,
  tap,
  text,
} from "@/test/app";
import { clockShows, storedData } from "@/test/phone";

describe("installed on 5 January at 00:30 in Oslo", () => {
  beforeEach(async () => {
    clockShows("2027-01-05T00:30");
    await launch();
    await choose("Yes");
  });

  test("5 January is logged as one medium day", async () => {
    await tap("Tuesday 5 January, today");
    await tap("Let's start");
    expect(await storedData("logs")).toMatchObject([
      { date: "2027-01-05", flow: "medium" },
    ]);
  });

  test("6 January is refused", () => {
    expect(button("Wednesday 6 January")).toBeDisabled();
  });

  test("changing the answer to Not yet drops the picked day", async () => {
    await tap("Friday 1 January");
    await choose("Not yet");
    await tap("Let's start");
    expect(text("Log your first day when it comes.")).toBeOnTheScreen();
  });
});

test("Welcome comes only on the first launch", async () => {
  await launch();
  await tap("Let's start");
  await restart("/welcome");
  expect(heading("Today")).toBeOnTheScreen();
});

test.each(["/settings", "/day/2027-01-04", "/nowhere"])(
  "a link to %s does not skip Welcome",
  async (url) => {
    await launch(url);
    expect(heading("Hi, I'm Bloom!")).toBeOnTheScreen();
  },
);
