import { darkTheme, lightTheme } from "@/constants/theme";

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = Number.parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const GROUNDS = ["background", "backgroundEnd", "surface", "tertiaryContainer"];
const DRAWN_ON = {
  onSurface: [
    ...GROUNDS,
    "primaryContainer",
    "inversePrimary",
    "secondaryContainer",
  ],
  onSurfaceVariant: GROUNDS,
  primary: GROUNDS,
  onPrimary: ["primary"],
};

describe.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("in %s", (_, { colors }) => {
  test.each(Object.entries(DRAWN_ON))(
    "%s text has a contrast of 4.5 wherever it is drawn",
    (ink, grounds) => {
      expect(
        grounds.filter((ground) => contrast(colors[ink], colors[ground]) < 4.5),
      ).toEqual([]);
    },
  );
});
