import { Circle } from "react-native-svg";
import { lightTheme } from "@/constants/theme";
import { button, openApp } from "@/test/app";
import { flows } from "@/test/logs";

const { colors } = lightTheme;
const filled = (fill) => ({ fill, dotted: false });
const dotted = (fill) => ({ fill, dotted: true });
const ring = filled("none");

const circlesOn = (day) =>
  button(new RegExp(` ${day} January`))
    .findAllByType(Circle)
    .map(({ props }) => ({
      fill: props.fill,
      dotted: "strokeDasharray" in props,
    }));

test.each([
  ["a heavy day has the deepest fill", 1, [filled(colors.primary)]],
  ["a medium day has the middle fill", 2, [filled(colors.inversePrimary)]],
  ["a spotting day has no circle", 3, []],
  [
    "today's ring goes with a light fill",
    4,
    [filled(colors.primaryContainer), ring],
  ],
  ["a day of the window is dotted", 26, [dotted("none")]],
  ["the likeliest day is tinted too", 29, [dotted(colors.secondaryContainer)]],
])("%s", async (_, day, circles) => {
  await openApp("/calendar", { logs: flows("H M S L", "2027-01-01") });
  expect(circlesOn(day)).toEqual(circles);
});

test("today's ring goes with dots", async () => {
  await openApp("/calendar", { logs: flows("M", "2026-12-08") });
  expect(circlesOn(4)).toEqual([dotted("none"), ring]);
});
