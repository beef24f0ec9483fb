/** Visits to every screen and error state, in any language. Each starts on a new phone. */
import type { Language } from "@domain/user";
import { onTestFinished } from "vitest";

import { control, finishSetup, heading, spoken, tap } from "./customer";
import type { IDemo } from "./support/demo";
import type { TPageOptions } from "./support/guardedPage";
import type { Phone } from "./support/phone";

type TControlId = string | RegExp;

export interface IVisit {
  demo: IDemo;
  phone: Phone;
  language: Language;
  /** Inspects the screen in front, once `awaited` is on it. */
  look(name: string, awaited?: TControlId): Promise<void>;
}

interface ITour {
  options?: TPageOptions;
  run(visit: IVisit): Promise<void>;
}

async function goHome({ phone }: IVisit, availableTodayCents?: number): Promise<void> {
  await phone.openShortcut({ name: "Ana", availableTodayCents });
  await finishSetup(phone);
}

async function reserveAt({ phone }: IVisit, atmId: string): Promise<void> {
  await tap(phone, "withdraw");
  await phone.idle();
  await tap(phone, `atm.${atmId}`, "preset.50", /^card\./, "yes");
}

async function lookAtSetup({ phone, look }: IVisit, name: string): Promise<void> {
  let step = 0;
  await finishSetup(phone, () => look(`${name}-${++step}`));
}

async function firstRun(visit: IVisit): Promise<void> {
  const { demo, phone, look } = visit;
  await look("sign-in", "signIn");
  await phone.page.goto(`${demo.url}/app/shortcut?code=used`);
  await look("sign-in-refused", "signIn");
  await phone.openShortcut({ name: "Ana" });
  await lookAtSetup(visit, "setup");
  await look("home");
  await tap(phone, "settings");
  await look("settings");
  for (const id of [
    "commands",
    "hapticStrength",
    "distanceUnit",
    "stepLengthM",
    "history",
    "signOut",
  ]) {
    await tap(phone, id);
    await look(`settings-${id}`);
    await tap(phone, "back");
  }
  await phone.openShortcut({ name: "Iker" });
  await look("switch-account", "yes");
  await tap(phone, "no", "withdraw");
  // The map is a drawing, so a browser that cannot draw makes it crash.
  await phone.page.evaluate(() => Reflect.set(document, "createElementNS", null));
  await tap(phone, "map");
  await control(phone, "restart").waitFor();
  await phone.page.evaluate(() => Reflect.deleteProperty(document, "createElementNS"));
  await look("crash", "restart");
}

async function withoutPermissions(visit: IVisit): Promise<void> {
  const { phone, look } = visit;
  await phone.openShortcut();
  await lookAtSetup(visit, "setup-refusing");
  await tap(phone, "withdraw");
  await look("no-location");
  await tap(phone, "searchAddress");
  await look("address");
  for (const [name, query] of Object.entries({ none: "zzzzzz", found: "calle" })) {
    await phone.page.getByRole("textbox").fill(query);
    await tap(phone, "search");
    await look(`address-${name}`);
  }
  await tap(phone, "place.0");
  await look("nearby-from-address", "choose");
  await tap(phone, "atm.mayor", "preset.50", /^card\./, "yes", "walk");
  await look("guidance-by-hand", "next");
}

async function withoutRecogniser({ phone, language, look }: IVisit): Promise<void> {
  await phone.openShortcut();
  const title = spoken(language, "setup.noRecogniser.title");
  await finishSetup(phone, async () => {
    await phone.idle();
    if ((await heading(phone).getAttribute("aria-label")) === title) await look("no-recogniser");
  });
  await phone.hears(title);
}

async function reserving(visit: IVisit): Promise<void> {
  const { phone, look } = visit;
  const visitEach = async (steps: Record<string, TControlId[]>): Promise<void> => {
    for (const [name, ids] of Object.entries(steps)) {
      await tap(phone, ...ids);
      await look(name);
    }
  };
  await goHome(visit, 10_000);
  await visitEach({
    nearby: ["withdraw"],
    map: ["map"],
    "nearby-out-of-service": ["back", "atm.constitucion"],
    "atm-warning": ["atm.alta"],
    amount: ["yes"],
    "amount-refused": ["preset.300"],
    "other-amount": ["otherAmount", "key.5", "key.5"],
    "other-amount-refused": ["continue"],
    card: ["back", "preset.50"],
    confirm: [/^card\./],
  });
  await phone.setOffline(true);
  await visitEach({ "confirm-offline": ["yes"] });
  await phone.reload();
  await visitEach({ "nearby-offline": ["withdraw"], "map-offline": ["map"] });
  await phone.setOffline(false);
  await phone.moveTo({ lat: 0, lon: 0 });
  await tap(phone, "back", "back", "withdraw");
  await look("nearby-not-covered");
}

async function onTheWay(visit: IVisit): Promise<void> {
  const { phone, look } = visit;
  await goHome(visit);
  await reserveAt(visit, "fleming");
  await look("route", "transit");
  await tap(phone, "transit");
  await look("guidance", "pause");
  await tap(phone, "pause");
  await look("guidance-paused");
  await tap(phone, "back");
  await look("home-on-trip");
  await tap(phone, "resume", "resume");
  await phone.walk();
  await look("guidance-at-stop", "boarded");
  await tap(phone, "boarded");
  await look("guidance-riding", "alighted");
  await tap(phone, "cannotUseAtm");
  await look("offer", "yes");
  await tap(phone, "no", "cancel");
  await look("cancel", "yes");
  await tap(phone, "yes");
  await look("summary-cancelled", "done");
}

async function atTheMachine(visit: IVisit): Promise<void> {
  const { phone, language, look } = visit;
  await goHome(visit);
  await reserveAt(visit, "mayor");
  await tap(phone, "walk");
  await phone.walk();
  await look("at-atm-silent", "keepWaiting");
  const prompts = {
    wake: "machine.insertCard.debit",
    insertCard: "machine.enterPin",
    enterPin: "machine.takeCard",
    takeCard: "machine.takeCash",
  } as const;
  for (const [action, prompt] of Object.entries(prompts)) {
    await phone.machine(action);
    await phone.hears(spoken(language, prompt));
    await look(`at-atm-after-${action}`);
  }
  await phone.machine("takeCash");
  await look("summary-completed", "done");
  await tap(phone, "done");
  await look("home-after", "repeatLast");
  await tap(phone, "repeatLast");
  await look("confirm-repeat", "yes");
  await tap(phone, "yes", "atMachine");
  await phone.machine("insertCard");
  await phone.machine("showBalance");
  await look("at-atm-private", "readScreen");
  await phone.machine("keepCard");
  await look("summary-card-kept", "callBank");
  await tap(phone, "done", "settings", "history");
  await look("history", /^reservation\./);
}

async function inTrouble(visit: IVisit): Promise<void> {
  const { demo, phone, language, look } = visit;
  await goHome(visit);
  await phone.setOffline(true);
  await tap(phone, "withdraw");
  await look("nearby-offline-unsaved", "retry");
  await tap(phone, "back", "settings", "history");
  await look("history-offline", "retry");
  await tap(phone, "back", "back");
  await phone.setOffline(false);

  await reserveAt(visit, "mayor");
  await look("route-no-transit", "walk");
  await tap(phone, "walk");
  await phone.walk({ metres: 20 });
  await phone.setOffline(true);
  await phone.jumpOffRoute(40);
  await phone.hears(spoken(language, "guide.astray.offRoute"));
  await look("guidance-off-route");
  await phone.setOffline(false);
  await phone.breakAtm();
  await look("offer-out-of-service", "yes");
  await tap(phone, "yes", "atMachine");
  await phone.machine("insertCard");
  await phone.machine("enterWrongPin");
  await look("summary-wrong-pin", "done");

  await tap(phone, "done");
  await reserveAt(visit, "fleming");
  await control(phone, "walk").waitFor();
  onTestFinished(() => demo.setClock(new Date()));
  await demo.setClock(new Date(Date.now() + 61 * 60_000));
  await look("summary-expired", "reserveAgain");
}

export const TOURS: Record<string, ITour> = {
  "the first run and the settings": { run: firstRun },
  "refused permissions": {
    options: { location: "willDeny", microphone: "willDeny", voices: ["es-ES", "en-GB"] },
    run: withoutPermissions,
  },
  "a phone that cannot listen": { options: { canRecogniseSpeech: false }, run: withoutRecogniser },
  reserving: { run: reserving },
  "the way there": { run: onTheWay },
  "the machine": { run: atTheMachine },
  "things going wrong": { run: inTrouble },
};
