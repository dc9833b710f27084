import { expo } from "@/app.json";
import { LANGUAGES } from "@/constants/languages";
import { stringsIn } from "@/data/translations";

const flatten = (strings, path = "") =>
  typeof strings === "string"
    ? [[path, strings]]
    : Object.entries(strings).flatMap(([key, value]) =>
        flatten(value, `${path}.${key}`),
      );

const placeholdersIn = (language) =>
  Object.fromEntries(
    flatten(stringsIn(language)).map(([key, text]) => [
      key,
      text.match(/{{\w+}}|<\/?b>/g)?.sort(),
    ]),
  );

test.each(["nb", "da"])(
  "%s fills in the same values as English",
  (language) => {
    expect(placeholdersIn(language)).toEqual(placeholdersIn("en"));
  },
);

test.each(LANGUAGES)(
  "in %s, a notification has no telling word",
  (language) => {
    const { title, body } = stringsIn(language).reminder.notification;
    expect(`${expo.name} ${title} ${body}`).not.toMatch(
      /period|mens|cycle|syklus|cyklus|blood|blod|blø|pad|bind/i,
    );
  },
);

test.each([
  ["en", /\b(late|overdue|missed|fertil\w*|ovulat\w*)\b/i],
  ["nb", /periode|forsinket|angst/i],
  ["da", /periode|forsinket|angst/i],
])("%s avoids %s", (language, unkind) => {
  expect(
    flatten(stringsIn(language)).filter(([, text]) => unkind.test(text)),
  ).toEqual([]);
});
