import { screen } from "@testing-library/react-native";
import { setStoreMode } from "@/dev/fakeBilling";
import { button, choose, heading, openApp, radio, tap } from "@/test/app";

async function meetPaywall() {
  await openApp("/day/2027-01-02", { daysIn: 3 });
  await choose("Light");
}

test("both plans show the store's prices", async () => {
  await meetPaywall();
  expect(button("Weekly: €1.99 a week")).toBeOnTheScreen();
  expect(button("Yearly: €19.99 a year")).toBeOnTheScreen();
});

test("a purchase returns to where she was, able to log", async () => {
  await meetPaywall();
  await tap(/^Yearly/);
  expect(heading("Saturday 2 January")).toBeOnTheScreen();
  await choose("Light");
  expect(radio("Light")).toBeChecked();
});

test("it can be closed without buying", async () => {
  await meetPaywall();
  await tap("Close");
  expect(heading("Saturday 2 January")).toBeOnTheScreen();
});

test.each([
  ["cancel", /^Weekly/, /Nothing was bought/],
  ["fail", /^Weekly/, /couldn't finish that purchase/],
  ["await approval", /^Weekly/, /waiting for a grown-up/],
  ["unreachable", /^Weekly/, /can't be reached/],
  ["unreachable", "Restore", /can't be reached/],
  ["succeed", "Restore", /no running subscription/],
  ["expired", "Restore", /no running subscription/],
])(
  "with the store set to %s, %s leaves her here with %s",
  async (mode, action, message) => {
    await meetPaywall();
    await setStoreMode(mode);
    await tap(action);
    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(heading("Ask a grown-up")).toBeOnTheScreen();
  },
);

test("prices that could not be fetched can be tried again", async () => {
  await setStoreMode("unreachable");
  await meetPaywall();
  await setStoreMode("succeed");
  await tap("Try again");
  expect(button(/^Weekly/)).toBeOnTheScreen();
});

test("it links to For parents", async () => {
  await meetPaywall();
  await tap(/^For parents/);
  expect(heading("What leaves the phone")).toBeOnTheScreen();
});
