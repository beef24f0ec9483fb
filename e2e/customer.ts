import type { Language } from "@domain/user";
import { phrase, type TPhraseKey } from "@voice/phrase";

import type { IDemo } from "./support/demo";
import type { TPageOptions } from "./support/guardedPage";
import { waitAfterPress, type Phone } from "./support/phone";

export const LOCALES: Record<Language, string> = {
  es: "es-ES",
  ca: "ca-ES",
  eu: "eu-ES",
  gl: "gl-ES",
  en: "en-GB",
};

export const spoken = (language: Language, key: TPhraseKey): string => phrase(language, key).speech;

export const control = (phone: Phone, id: string | RegExp) =>
  phone.page.getByTestId(id).filter({ visible: true }).first();

export const heading = (phone: Phone) => phone.page.getByRole("heading").filter({ visible: true });

/** Presses controls by id, in any language, slowly enough not to be taken for a tremor. */
export async function tap(phone: Phone, ...ids: (string | RegExp)[]): Promise<void> {
  for (const id of ids) {
    await control(phone, id).click();
    await waitAfterPress(phone.page);
  }
}

/** Accepts what is left of the first-run setup, calling `onStep` on each of its screens. */
export async function finishSetup(phone: Phone, onStep?: () => Promise<void>): Promise<void> {
  for (;;) {
    await control(phone, /^(continue|yes|withdraw)$/).waitFor();
    if (await control(phone, "withdraw").isVisible()) return;
    await onStep?.();
    await tap(phone, /^(continue|yes)$/);
  }
}

/** A new customer on Home, signed in from the banking app and set up with the defaults. */
export async function customerAtHome(demo: IDemo, options?: TPageOptions): Promise<Phone> {
  const phone = await demo.openPhone(options);
  await phone.openShortcut();
  await finishSetup(phone);
  phone.forget();
  return phone;
}

export async function openNearby(phone: Phone): Promise<void> {
  await tap(phone, "withdraw");
  await control(phone, "choose").waitFor();
}

/** From the nearby list to a reservation of 50 euros on the debit card. */
export async function reserve(phone: Phone, atm: string | RegExp = "choose"): Promise<void> {
  await tap(phone, atm);
  await control(phone, /^(yes|preset\.50)$/).waitFor();
  if (await control(phone, "yes").isVisible()) await tap(phone, "yes");
  await tap(phone, "preset.50", /^card\./, "yes");
}

export async function startWalking(phone: Phone): Promise<void> {
  await openNearby(phone);
  await reserve(phone);
  await tap(phone, "walk");
}

/** Does what the app says at the machine, and asserts that each step was said in its turn. */
export async function withdraw(phone: Phone, language: Language = "en"): Promise<void> {
  await phone.machine("wake");
  for (const step of ["insertCard", "enterPin", "takeCard", "takeCash"] as const) {
    const key = step === "insertCard" ? "machine.insertCard.debit" : (`machine.${step}` as const);
    await phone.hears(spoken(language, key));
    await phone.machine(step);
  }
  await phone.hears(spoken(language, "summary.completed"));
}
