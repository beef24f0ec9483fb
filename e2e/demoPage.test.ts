import type { Page } from "playwright-core";
import { expect, test } from "vitest";

import { finishSetup, openNearby, reserve, spoken, startWalking, tap } from "./customer";
import { axeViolations } from "./support/axe";
import { useDemo } from "./support/demo";
import { PATIENCE_MS, saveScreenshot } from "./support/guardedPage";
import type { Phone } from "./support/phone";

const demo = useDemo();

/** Works the panel by keyboard alone, once the button can be used. */
async function operate(page: Page, name: string) {
  await page.getByRole("button", { name, exact: true, disabled: false }).press("Enter");
}

const transcriptLine = (page: Page, text: string | RegExp) =>
  page.getByRole("log").getByText(text).last().waitFor();

const activity = (page: Page, text: string) =>
  page
    .getByRole("status")
    .getByText(text)
    .waitFor({ timeout: 3 * PATIENCE_MS });

/** The customer's steps use only what a frame has in common with a page. */
async function signedInApp(page: Page) {
  const frame = page.frames()[1];
  await frame.getByTestId("signIn").waitFor();
  await operate(page, "Open from the banking app");
  const app = { page: frame } as unknown as Phone;
  await finishSetup(app);
  return app;
}

test("the panel takes the app through the whole journey", async () => {
  const page = await demo.openDemoPage();
  const missing: string[] = [];
  page.on("response", (answer) => answer.status() === 404 && missing.push(answer.url()));
  await startWalking(await signedInApp(page));

  await operate(page, "Walk fast");
  await transcriptLine(page, "5 pulses: stop, kerb");
  expect(await page.locator("#walk-line").getAttribute("d")).toMatch(/^M.+L/);
  expect(await page.locator("#tiles .streets:not([d=''])").count()).toBeGreaterThan(0);
  await saveScreenshot(page, "demo-walking");
  await activity(page, "At the cash machine");

  await operate(page, "Insert card");
  await transcriptLine(page, "Enter your PIN on the machine");
  await page.getByLabel("Type what the user says").fill("1234");
  await page.keyboard.press("Enter");
  await page.getByText("The app was not listening.").waitFor();
  await operate(page, "Enter PIN");
  await transcriptLine(page, "Take your card");
  await operate(page, "Take card");
  await transcriptLine(page, "Take your cash");
  await operate(page, "Take cash");
  await transcriptLine(page, spoken("en", "summary.completed"));
  expect(await page.getByRole("log").innerText()).not.toContain("1234");
  expect(missing).toEqual([]);
});

test("the panel strays, goes offline, breaks the ATM and starts over", async () => {
  const page = await demo.openDemoPage({ colorScheme: "dark" });
  await startWalking(await signedInApp(page));

  await operate(page, "Stray off the route");
  await transcriptLine(page, spoken("en", "guide.astray.offRoute"));
  await operate(page, "Go offline");
  await activity(page, "offline");
  await operate(page, "Go online");
  await operate(page, "Break the ATM");
  await transcriptLine(page, spoken("en", "trip.offer.outOfService"));
  await saveScreenshot(page, "demo-broken-atm");
  expect(await axeViolations(page, "iframe")).toEqual([]);

  await Promise.all([page.waitForEvent("load"), operate(page, "Start over")]);
  await page.frameLocator("iframe").getByTestId("signIn").waitFor();
  expect(await demo.atms()).toContainEqual(
    expect.objectContaining({ id: "mayor", status: "available" }),
  );
});

test("the panel rides the bus", async () => {
  const page = await demo.openDemoPage({ clockSpeed: 8 });
  const app = await signedInApp(page);
  await openNearby(app);
  await reserve(app, "atm.fleming");
  await tap(app, "transit");

  await operate(page, "Walk fast");
  await activity(page, "Waiting at the stop");
  await operate(page, "Ride the bus");
  await activity(page, "On the bus");
  await activity(page, "Standing still");
  await operate(page, "Walk fast");
  await activity(page, "At the cash machine");
  await transcriptLine(page, "7 pulses: arrived");
});

test("typed words reach the app as speech, and stay text", async () => {
  const page = await demo.openDemoPage();
  await signedInApp(page);
  const field = page.getByLabel("Type what the user says");

  await field.fill("<b>banana</b>");
  await field.press("Enter");
  await transcriptLine(page, "You: <b>banana</b>");
  await field.fill("withdraw cash");
  await field.press("Enter");
  await transcriptLine(page, spoken("en", "nearby.title"));
});

test("a control that cannot be used yet says what to do first", async () => {
  const page = await demo.openDemoPage();
  await page.getByRole("button", { name: "Walk fast", disabled: true }).press("Enter");
  expect(await page.locator("#notice").textContent()).toBe("Reserve some cash in the app first.");
});

test("the panel keeps the keyboard while the app changes screens", async () => {
  const page = await demo.openDemoPage();
  await signedInApp(page);
  const field = page.getByLabel("Type what the user says");
  await field.fill("withdraw cash");
  await field.press("Enter");
  await page.frameLocator("iframe").getByTestId("choose").waitFor();
  await page.keyboard.type("next");
  expect(await field.inputValue()).toBe("next");
});

test.for([
  { colorScheme: "light", width: 1440 },
  { colorScheme: "dark", width: 1024 },
  { colorScheme: "light", width: 320 },
] as const)(
  "the $colorScheme page is accessible $width px wide",
  async ({ colorScheme, width }) => {
    const page = await demo.openDemoPage({ colorScheme, viewport: { width, height: 720 } });
    await transcriptLine(page, spoken("en", "signIn.action"));
    expect(await page.getByRole("heading", { level: 1 }).textContent()).toContain("Demo");
    expect(await axeViolations(page, "iframe")).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    await saveScreenshot(page, `demo-${colorScheme}-${width}`);
  },
);

test("the server gives the app's page for any screen, and no file outside the web build", async () => {
  const status = async (path: string) => (await fetch(demo.url + path)).status;
  expect(await (await fetch(`${demo.url}/app/signed-in?code=1`)).text()).toContain("standIn.js");
  expect(await status("/app/missing.js")).toBe(404);
  expect(await status("/app/..%2f..%2f..%2fpackage.json")).toBeOneOf([400, 403, 404]);
  expect(await status("/demo/..%2f..%2f..%2fpackage.json")).toBeOneOf([400, 403, 404]);
});

test("the app's own bundle holds no simulation code", async () => {
  const html = await (await fetch(`${demo.url}/app/`)).text();
  const [bundle] = html.match(/\/app\/_expo\/[^"]+\/index-[^"]+\.js/)!;
  expect(await (await fetch(demo.url + bundle)).text()).not.toMatch(/standInOptions|\/sandbox\//);
});
