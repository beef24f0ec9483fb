import { LANGUAGES, type Language } from "@domain/user";
import { describe, expect, it } from "vitest";

import type { IChoice } from "../command";
import { understand } from "./understand";

// Model-labelled. The label of the yes, what agrees to it, and what must not.
const CASES: Record<Language, [label: string, agreed: string, notAgreed: string]> = {
  es: [
    "Sí, cancelar",
    `venga, vale; claro que sí; sí, quiero; creo que sí; hazlo; si por favor; acéptalo;
     vale, adelante; cancélala, sí; pues sí, puedes cancelar`,
    `¿sí?; si puedo; a ver si; si la tarjeta; ya vale; ¿está bien?; sí, dígame; está mal;
     y si cancelo; si podría cancelar; a ver si cancela; adelante`,
  ],
  ca: [
    "Sí, cancel·la",
    "sí, si us plau; doncs d'acord; fes-ho; és clar; d'acord, endavant; sí, cancel·la-ho",
    "si puc; a veure si; és correcte?; si us plau; i si cancel·la; si puc cancel·lar",
  ],
  eu: [
    "Bai, ezeztatu",
    "bai mesedez; oso ondo; bai, egin; bai horixe; ados, aurrera; ezeztatu, bai",
    "zuzena al da; bai?; bai baina; ez dago ondo; ados, ezeztatu al dezaket",
  ],
  gl: [
    "Si, cancelar",
    "pois si; faino; si, grazas; acéptao; si, adiante",
    "é correcto?; xa vale; si, pero; non vale; e si cancelo; vale, podo cancelar",
  ],
  en: [
    "Yes, cancel",
    `um yes; yes I do; that's correct; sounds good; okay thank you; yes I am sure;
     okay, please cancel it`,
    `is that correct; is it okay; I'm okay; okay um; can you confirm the amount; sure?; not yet;
     is it alright to cancel; okay may I cancel`,
  ],
};

describe("a yes", () => {
  it.each(LANGUAGES)("in %s is a plain one, and never a question or an if", (language) => {
    const [[label], agreed, notAgreed] = CASES[language].map((list) => list.split(/;\s+/));
    const choices: IChoice[] = [
      { id: "yes", names: [label], commands: ["yes"] },
      { id: "no", names: [], commands: ["no"] },
    ];
    const isYes = (said: string): boolean => {
      const meaning = understand(language, said, { choices, acceptsAmount: false });
      return meaning.intent === "choice" && meaning.id === "yes";
    };
    expect(agreed.filter((said) => !isYes(said))).toEqual([]);
    expect(notAgreed.filter(isYes)).toEqual([]);
  });
});
