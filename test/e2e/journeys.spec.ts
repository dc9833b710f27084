import { expect, test } from "@playwright/test";

const tap = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();
const choose = (page, name) =>
  page.getByRole("radio", { name, exact: true }).click();
const openTab = (page, name) => page.getByRole("tab", { name }).click();
const heading = (page, name) =>
  page.getByRole("heading", { name, exact: true });

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date("2027-01-04T12:00+01:00") });
  await page.goto("/");
  await tap(page, "Let's start");
});

test("a first log makes a prediction that survives a reload", async ({
  page,
}) => {
  await openTab(page, "Calendar");
  await tap(page, /^Monday,? 4 January, today/);
  await choose(page, "Medium");
  await tap(page, "Close");
  await page.reload();

  await expect(page.getByLabel(/today, medium flow/)).toBeVisible();
  await expect(page.getByLabel(/might start around now/)).toHaveCount(3);
  await expect(heading(page, "Maybe around 1 February")).toBeVisible();
  await expect(heading(page, "Early cycles can be irregular")).toBeVisible();
});

test("a Monday stands under its name in the grid", async ({ page }) => {
  await openTab(page, "Calendar");
  const name = await page.getByText("Mon", { exact: true }).boundingBox();
  const day = await page.getByLabel(/^Monday,? 11 January/).boundingBox();
  expect(day.x).toBeCloseTo(name.x, 0);
});

test("a second question is answered after a purchase on the Paywall", async ({
  page,
}) => {
  await openTab(page, "Ask Bloom");
  await page.getByLabel("Your question").fill("Can I swim?");
  await tap(page, "Send");
  await expect(page.getByText(/^You can swim on your period/)).toBeVisible();

  await page.getByLabel("Your question").fill("What helps cramps?");
  await tap(page, "Send");
  await tap(page, /^Yearly/);
  await tap(page, "Send");
  await expect(page.getByText(/^Cramps are common/)).toBeVisible();
});

test("on a small phone, the answer does not push the help card away", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openTab(page, "Ask Bloom");
  await page.getByLabel("Your question").fill("i took too many pills");
  await tap(page, "Send");

  await expect(page.getByText(/I'm glad you told me/)).toBeAttached();
  await expect(heading(page, "Tell a trusted adult now")).toBeInViewport();
  await expect(page.getByLabel("Emergency: call 999")).toBeInViewport();
});

test("a forgotten code is erased with everything else", async ({ page }) => {
  await choose(page, "Medium");
  await tap(page, "Settings");
  await tap(page, "Set a code");
  for (const digit of "04720472") await tap(page, digit);
  await expect(page.getByLabel("Change code")).toBeVisible();
  await page.reload();

  await tap(page, "Forgot code");
  await page.getByLabel("Type RESET to erase everything").fill("reset");
  await tap(page, "Erase all data");

  await expect(heading(page, "Hi, I'm Bloom!")).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test("logging sends no request at all", async ({ page }) => {
  await page.waitForLoadState("networkidle");
  const requests = [];
  page.on("request", (request) => requests.push(request.url()));

  await choose(page, "Heavy");
  await choose(page, "Sad");
  await page.getByRole("checkbox", { name: "Cramps" }).click();
  await openTab(page, "Calendar");
  await expect(page.getByLabel(/today, heavy flow/)).toBeVisible();

  expect(requests).toEqual([]);
});
