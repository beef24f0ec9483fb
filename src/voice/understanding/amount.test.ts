import { LANGUAGES, type Language } from "@domain/user";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { euros } from "../measures";
import { numberWords } from "../numbers/numberWords";
import { understand } from "./understand";

// Model-labelled. "utterance = euros", and after the bar what must never be taken as an amount.
const CASES: Record<Language, [heard: string, refused: string]> = {
  es: [
    `me gustaría retirar ochenta euros = 80; ¿puedes darme 40? = 40; que sean sesenta = 60;
     dosientos sincuenta = 250; docientos = 200; treintaicinco = 35; beinte euros = 20;
     lo siento, cuarenta = 40; un billete de veinte = 20; hoy me hacen falta unos noventa euros = 90;
     setenta con la tarjeta de débito = 70; cuarenta euros sin recibo = 40; un euro = 1;
     tres mil 200 = 3200; 10 000 = 10000; 30€ por favor = 30; voy a sacar ciento veinte = 120`,
    `treinta, digo cuarenta; treinta euros no; no quiero treinta euros; treinta euros con veinte;
     treinta euros y medio; la mitad de cien euros; casi cien euros; hasta cien euros; ciento;
     cientos de euros; dosentosh treinta euros; y cinco; treinta y; treinta euros y; dos mil gracias;
     tengo treinta años; son las diez; opción dos; billetes de veinte; treinta libras; 50 100;
     cien, cuarenta; 0,500; 030; 1.000.00; 30/40; 30 + 10; treinta euros más; un millón de euros;
     treinta y cuarenta; mil mil; doscientos trescientos; treinta por ciento; cancelar treinta euros;
     cuánto son cien euros; cien euros al mes; tengo cuarenta euros`,
  ],
  ca: [
    `voldria treure seixanta euros, sisplau = 60; doscents trenta = 230; huit-cents = 800;
     vint i cinc = 25; vull quaranta, per favor = 40; dóna’m noranta = 90; dues mil = 2000;
     un bitllet de vint = 20; trenta euros, mil gràcies = 30; ochenta euros = 80;
     vull sent euros = 100`,
    `de nou; de nou mil; tinc set; trenta no; trenta o quaranta; trenta per cent; cents; adéu;
     sis plau; gairebé cent euros; trenta euros amb deu; trenta lliures; fins a cent euros`,
  ],
  eu: [
    `laurogeita hamar euro eman, mesedez = 90; hirurogeitamar = 70; berrogeita 10 = 50;
     hogeiko billete bat = 20; ehuneko billetea = 100; 20ko billetea = 20; euro bat = 1;
     hirutan hogei eta hamar = 70; berrehun euro behar ditut = 200; cuarenta euro = 40;
     hogetamar = 30; hirurogeita hamarreko bat = 70; berrogeita hamarra = 50;
     irurehunda berrogei = 340; hiruhogeita amar = 70; larehun = 400; zortzirehun = 800;
     hogei euro zordunketakoarekin = 20`,
    `hogeita; berrogeita; ehun bat euro; hogei bat euro; hogei hamar; ehuneko; ehuneko hamar; %20;
     hogei euro ez; hogei euro eta erdi; ehun euro baino gehiago; bi mila esker; hogei zentimo;
     berrokaita hamar euro; eta hamar; hogei koma bost; segundo bat; hogeita hogei`,
  ],
  gl: [
    `quería sacar oitenta euros = 80; dáme corenta, por favor = 40; cento e dez = 110;
     duascentas = 200; trinta e cinco euros = 35; cincuentaecinco = 55; dous mil e vinte = 2020`,
    `sen; sen cartos; trinta non; case cen euros; ata cen euros; trinta euros e medio; cento;
     trinta ou corenta; mil grazas; trinta céntimos; de novo`,
  ],
  en: [
    `I'd like to take out sixty euros = 60; can I have 40 please = 40; a thousand = 1000;
     one thousand, two hundred = 1200; nineteen hundred and ten = 1910; a twenty euro note = 20;
     let's go with ninety = 90; fourty = 40; 2 hundred = 200; EUR 70 = 70; change it to thirty = 30;
     just a tenner = 10; a hundred 'n' ten = 110`,
    `to hundred; I want for hundred euros; forty to euros; thirty, no, forty; up to thirty euros;
     I don't want thirty euros; thirty euros fifty; half a thousand; two twenties; thirty bucks;
     30k; €30 million; twenty and five; twenty hundred; one second; at least thirty euros; this one;
     card ending 4321; thirty minutes; a couple of hundred euros; 30 cents; 3rd; thirty euros each`,
  ],
};

// Model-labelled. A sum that is only talked about, and after it sums that are asked for.
const TALK: Record<Language, [mentioned: string, requested: string]> = {
  es: [
    `mi hermana me prestó unos ochenta euros; ochenta euros gasté; quiero transferir ochenta euros;
     ochenta euros por día; ochenta, uno; diez para la una; ochenta euros para cancelar;
     ayer retiré ochenta euros; quiero trecentosh ochenta euros; quiero cierto ochenta euros;
     ochenta euros, ochenta; necesito prestarle unos ochenta euros`,
    `ochenta euros para el médico; apárteme ochenta; con ochenta me basta; reserva ochenta;
     Lola, quiero ochenta euros; saca ochenta del banco; quiero pedir ochenta euros;
     ochenta, ochenta; 80,-; ochenta si no le importa; uf, ochenta y ya está`,
  ],
  ca: [
    "vam retirar vuitanta euros; vuitanta euros devia; hi havia uns vuitanta euros; nou import",
    "vuitanta euros per al metge; doneu-me'n vuitanta; amb vuitanta ja passo; vaig a traure huitanta",
  ],
  eu: [
    "laurogei euro ditugu; laurogei euro jarri ditut; laurogei euro kostatu zen; laurogei dodaz; jakin nahi dut laurogei euro dauden",
    "laurogei euro aterako ditut; taxirako laurogei euro; lauhogei behar ditugu; laurogei aski da",
  ],
  gl: [
    "gastei uns oitenta euros; oitenta euros debía; quero ingresar uns oitenta euros",
    "oitenta euros para a feira; apártame oitenta; con oitenta teño dabondo",
  ],
  en: [
    `she gave me eighty euros; eighty euros went missing; I'd like to transfer about eighty euros;
     one, eighty; I need to eighty; for eighty euros; eighty euros for two; I want free eighty euros; I'd like to repay the eighty euros`,
    "eighty euros for a taxi; eighty is plenty; I'm asking for eighty; I really want about eighty euros",
  ],
};

function amountIn(language: Language, utterance: string) {
  const meaning = understand(language, utterance);
  return meaning.intent === "amount" ? meaning.euros : null;
}

function englishWords(value: number): string {
  const small =
    `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
    fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
  const tens = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
  if (value < 20) return small[value];
  if (value < 100)
    return tens[Math.floor(value / 10) - 2] + (value % 10 ? `-${small[value % 10]}` : "");
  const [unit, name] = value < 1000 ? [100, "hundred"] : [1000, "thousand"];
  const rest = value % unit;
  const tail = rest === 0 ? "" : `${rest < 100 ? " and" : ""} ${englishWords(rest)}`;
  return `${small[Math.floor(value / unit)]} ${name}${tail}`;
}

describe.each(LANGUAGES)("amounts in %s", (language) => {
  const [heard, refused] = CASES[language].map((list) => list.split(/;\s+/));
  const say = (value: number) =>
    language === "en" ? englishWords(value) : numberWords(language, value, "alone");
  const anyAmount = fc.integer({ min: 2, max: 9999 });

  it.each(heard.map((row) => row.split(" = ")))("hears %s", (utterance, amount) => {
    expect(amountIn(language, utterance)).toBe(Number(amount));
  });

  it.each(refused)("takes no amount from %s", (utterance) => {
    expect(amountIn(language, utterance)).toBeNull();
  });

  it("tells asking for a sum from talking about one", () => {
    const [mentioned, requested] = TALK[language].map((list) => list.split(/;\s+/));
    expect(mentioned.filter((said) => amountIn(language, said) !== null)).toEqual([]);
    expect(requested.filter((said) => amountIn(language, said) !== 80)).toEqual([]);
  });

  it("understands every number from 1 to 9,999, in each gender and as money", () => {
    const missed = [];
    for (let value = 1; value <= 9999; value++) {
      const { text, speech } = euros(language, value * 100);
      const inflected = (["masculine", "feminine"] as const).map((form) =>
        numberWords(language, value, form),
      );
      const forms = new Set([say(value), ...inflected, text, speech]);
      missed.push(...[...forms].filter((form) => amountIn(language, form) !== value));
    }
    expect(missed).toEqual([]);
  });

  it("takes nothing from two amounts, a denied one or one with cents", () => {
    const [no, or] = {
      es: ["no", "o"],
      ca: ["no", "o"],
      eu: ["ez", "edo"],
      gl: ["non", "ou"],
      en: ["no", "or"],
    }[language];
    const property = fc.property(
      anyAmount,
      anyAmount,
      fc.integer({ min: 1, max: 99 }),
      (a, b, cents) => {
        const withCents = euros(language, a * 100 + cents);
        const utterances = [
          `${say(a)} ${or} ${say(b)}`,
          `${say(a)} ${no} ${say(b)}`,
          `${say(a)} euro ${say(b)} euro`,
          `${no} ${say(a)}`,
          withCents.text,
          withCents.speech,
        ];
        expect(utterances.filter((utterance) => amountIn(language, utterance) !== null)).toEqual(
          [],
        );
      },
    );
    fc.assert(property, { seed: 6, numRuns: 300 });
  });
});
