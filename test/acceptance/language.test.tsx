import {
  button,
  choose,
  heading,
  launch,
  openApp,
  openTab,
  radio,
  restart,
  tap,
  text,
} from "@/test/app";
import { starts } from "@/test/logs";
import { awayFor, phoneSpeaks } from "@/test/phone";

test("a Danish phone on Auto starts in Danish, articles included", async () => {
  phoneSpeaks("da-DK");
  await openApp("/");
  expect(heading("Hvordan har du det i dag?")).toBeOnTheScreen();
  await openTab("Lær");
  await tap(/^Din første menstruation/);
  expect(text(/^Nederst i maven sidder din livmoder/)).toBeOnTheScreen();
});

test.each([
  ["nb-NO", "Mandag 4. januar, i dag, middels blødning"],
  ["nn-NO", "Mandag 4. januar, i dag, middels blødning"],
  ["no", "Mandag 4. januar, i dag, middels blødning"],
  ["da-DK", "Mandag 4. januar, i dag, middel blødning"],
  ["sv-SE", "Monday 4 January, today, medium flow"],
  ["en-US", "Monday, January 4, today, medium flow"],
])("a phone in %s hears: %s", async (tag, label) => {
  phoneSpeaks(tag);
  await openApp("/calendar", { logs: starts("2027-01-04") });
  expect(button(label)).toBeOnTheScreen();
});

test("Welcome's preselected language stays Auto when left alone", async () => {
  phoneSpeaks("nb-NO");
  await launch();
  expect(radio("Norsk")).toBeChecked();
  await tap("Sett i gang");
  await tap("Innstillinger");
  expect(radio("Auto")).toBeChecked();
});

test("a language chosen on Welcome outlasts a restart", async () => {
  await launch();
  await choose("Dansk");
  await tap("Kom i gang");
  await restart("/settings");
  expect(heading("Indstillinger")).toBeOnTheScreen();
});

test("Auto follows a phone that changes its language", async () => {
  await openApp("/settings");
  phoneSpeaks("da-DK");
  await awayFor(0);
  expect(heading("Indstillinger")).toBeOnTheScreen();
});
