import { LANGUAGES } from "@domain/user";
import { findMisspellings } from "@test/spelling";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  age,
  calendarDate,
  duration,
  euros,
  listOf,
  spokenAddress,
  spokenClockTime,
  spokenDigits,
  walkingDistance,
} from "./measures";
import { numberWords } from "./numbers/numberWords";
import { phrase, sentences, verbatim } from "./phrase";

describe("number words", () => {
  it.each([
    ["es", 21, "alone", "veintiuno"],
    ["es", 21, "masculine", "veintiún"],
    ["es", 231, "feminine", "doscientas treinta y una"],
    ["es", 100, "masculine", "cien"],
    ["es", 21_501, "masculine", "veintiún mil quinientos un"],
    ["es", 0.7, "masculine", "cero coma siete"],
    ["es", 1.25, "masculine", "uno coma veinticinco"],
    ["es", 1.05, "alone", "uno coma cero cinco"],
    ["es", -3, "alone", "menos tres"],
    ["ca", 210, "masculine", "dos-cents deu"],
    ["ca", 21, "masculine", "vint-i-un"],
    ["ca", 9, "feminine", "nou"],
    ["ca", 202, "feminine", "dues-centes dues"],
    ["gl", 110, "masculine", "cento dez"],
    ["gl", 222, "feminine", "duascentas vinte e dúas"],
    ["eu", 50, "alone", "berrogeita hamar"],
    ["eu", 1200, "alone", "mila eta berrehun"],
    ["eu", 1201, "alone", "mila berrehun eta bat"],
    ["eu", 0.1 + 0.6, "alone", "zero koma zazpi"],
    ["en", 40, "masculine", "40"],
  ] as const)("%s says %d (%s) as %s", (language, value, form, words) => {
    expect(numberWords(language, value, form)).toBe(words);
  });

  it.each(["es", "ca", "eu", "gl"] as const)("are spelt correctly in %s", async (language) => {
    const all = Array.from({ length: 1001 }, (_, value) =>
      (["alone", "masculine", "feminine"] as const).map((form) =>
        numberWords(language, value, form),
      ),
    );
    // Catalan compounds are checked one element at a time, as the dictionary lists few of them.
    const words = all.flat().map((number) => number.replace(/-/g, " "));
    expect(await findMisspellings(language, words)).toEqual([]);
  });
});

describe("a phrase", () => {
  it("shows digits, and says words that agree with their noun", () => {
    expect(phrase("es", "measure.metres", { count: 21 })).toEqual({
      text: "21 metros",
      speech: "veintiún metros",
    });
    expect(phrase("ca", "measure.hours", { count: 2 }).speech).toBe("dues hores");
    expect(phrase("eu", "measure.metres", { count: 1 }).speech).toBe("metro bat");
    expect(phrase("es", "measure.date.may", { day: 21 }).speech).toBe("veintiuno de mayo");
  });

  it("leaves a placeholder inside a value alone", () => {
    expect(phrase("en", "measure.ago", { time: "%{time} $&" }).text).toBe("%{time} $& ago");
  });

  it("gives one o'clock its singular article", () => {
    const opening = (time: string) =>
      phrase("es", "measure.clock.afternoon", { time: `a las ${time}` }).speech;
    expect(opening("una")).toBe("a la una de la tarde");
    expect(opening("dos")).toBe("a las dos de la tarde");
  });

  it("joins sentences, closing those that lack a full stop", () => {
    expect(sentences(verbatim("Card"), null, verbatim("Which?")).text).toBe("Card. Which?");
  });
});

describe("measures", () => {
  it.each([
    [euros("es", 5000), "50 €", "cincuenta euros"],
    [euros("en", 30_000), "300 €", "300 euros"],
    [euros("gl", 2150), "21,50 €", "vinte e un euros con cincuenta céntimos"],
    [euros("en", 105), "1.05 €", "1 euro and 5 cents"],
    [walkingDistance("en", 347), "350 metres", "350 metres"],
    [walkingDistance("en", 997), "1 kilometre", "1 kilometre"],
    [walkingDistance("ca", 2240), "2,2 quilòmetres", "dos coma dos quilòmetres"],
    [duration("en", 3590), "1 hour", "1 hour"],
    [duration("es", 3660), "1 hora y 1 minuto", "una hora y un minuto"],
    [age("eu", 300_000), "duela 5 minutu", "duela bost minutu"],
    [age("en", -5), "less than a minute ago", "less than a minute ago"],
    [age("gl", 50 * 3_600_000), "hai 2 días", "hai dous días"],
    [calendarDate("ca", new Date(2027, 3, 2)), "2 d'abril", "dos d'abril"],
    [spokenDigits("es", "0121"), "0121", "cero uno dos uno"],
    [spokenClockTime("es", "20:05"), "20:05", "ocho y cinco de la tarde"],
    [spokenClockTime("es", "10:06"), "10:06", "diez y seis minutos de la mañana"],
    [walkingDistance("en", 0), "a few metres", "a few metres"],
    [spokenClockTime("eu", "14:00"), "14:00", "arratsaldeko ordu biak"],
    [spokenClockTime("en", "24:30"), "24:30", "12:30 at night"],
  ])("%j is shown as %s and said as %s", (measure, text, speech) => {
    expect(measure).toEqual({ text, speech });
  });

  it("lists with the conjunction that the next word needs", () => {
    const list = (words: string[], kind: "and" | "or") =>
      listOf("es", words.map(verbatim), kind).text;
    expect(list(["mapa", "ayuda", "historial"], "and")).toBe("mapa, ayuda e historial");
    expect(list(["veinte", "otro importe"], "or")).toBe("veinte u otro importe");
    expect(list(["agua", "hielo"], "and")).toBe("agua y hielo");
    expect(list(["mapa"], "or")).toBe("mapa");
  });
});

describe("an address", () => {
  it.each([
    ["es", "C/Mayor, 21", "calle Mayor, veintiuno"],
    ["es", "C/ d'Aragó, s/n", "carrer d'Aragó"],
    ["ca", "Pza. San Juan nº 2", "plaza San Juan número dos"],
    ["es", "AVDA. ALFONSO XIII, 12-14", "avenida Alfonso XIII, doce, catorce"],
    ["en", "P.º de la Castellana, 5B", "paseo de la Castellana, 5 B"],
    ["eu", "Ercilla K. 40", "Ercilla kalea berrogei"],
    ["gl", "R/ do Príncipe", "rúa do Príncipe"],
    ["es", "Calle Juan C. Pérez", "Calle Juan C. Pérez"],
    ["es", "Calle 1º de Mayo", "Calle 1º de Mayo"],
    ["es", "C-31", "C treinta y uno"],
    ["en", "High St", "High Street"],
  ] as const)("in %s, %s is said as %s", (language, raw, speech) => {
    expect(spokenAddress(language, raw)).toEqual({ text: raw, speech });
  });

  it("keeps its name whatever surrounds it", () => {
    const property = fc.property(fc.constantFrom(...LANGUAGES), fc.string(), (language, noise) => {
      expect(spokenAddress(language, `${noise} Triana ${noise}`).speech).toContain("Triana");
    });
    fc.assert(property, { seed: 6, numRuns: 500 });
  });
});
