import type { Language } from "@domain/user";

/** English is left out: every engine reads its digits correctly. */
export type TSpelledLanguage = Exclude<Language, "en">;

interface INumberNames {
  /** From zero, as far as each number has a name of its own. */
  small: readonly string[];
  /** From twenty. Basque counts in twenties, so it has four. */
  tens: readonly string[];
  /** From one hundred, as said before further words. */
  hundreds: readonly string[];
  bareHundred: string;
  thousand: string;
  decimalMark: string;
  minus: string;
}

const words = (list: string): string[] => list.trim().split(/\s+/);

export const NUMBER_NAMES: Record<TSpelledLanguage, INumberNames> = {
  es: {
    small: words(`cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce
      quince dieciséis diecisiete dieciocho diecinueve veinte veintiuno veintidós veintitrés
      veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve`),
    tens: words("veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa"),
    hundreds: words(`ciento doscientos trescientos cuatrocientos quinientos seiscientos setecientos
      ochocientos novecientos`),
    bareHundred: "cien",
    thousand: "mil",
    decimalMark: "coma",
    minus: "menos",
  },
  ca: {
    small: words(`zero u dos tres quatre cinc sis set vuit nou deu onze dotze tretze catorze quinze
      setze disset divuit dinou`),
    tens: words("vint trenta quaranta cinquanta seixanta setanta vuitanta noranta"),
    hundreds: words(`cent dos-cents tres-cents quatre-cents cinc-cents sis-cents set-cents
      vuit-cents nou-cents`),
    bareHundred: "cent",
    thousand: "mil",
    decimalMark: "coma",
    minus: "menys",
  },
  eu: {
    small: words(`zero bat bi hiru lau bost sei zazpi zortzi bederatzi hamar hamaika hamabi hamahiru
      hamalau hamabost hamasei hamazazpi hemezortzi hemeretzi`),
    tens: words("hogei berrogei hirurogei laurogei"),
    hundreds: words(`ehun berrehun hirurehun laurehun bostehun seiehun zazpiehun zortziehun
      bederatziehun`),
    bareHundred: "ehun",
    thousand: "mila",
    decimalMark: "koma",
    minus: "minus",
  },
  gl: {
    small: words(`cero un dous tres catro cinco seis sete oito nove dez once doce trece catorce
      quince dezaseis dezasete dezaoito dezanove`),
    tens: words("vinte trinta corenta cincuenta sesenta setenta oitenta noventa"),
    hundreds: words(`cento douscentos trescentos catrocentos cincocentos seiscentos setecentos
      oitocentos novecentos`),
    bareHundred: "cen",
    thousand: "mil",
    decimalMark: "coma",
    minus: "menos",
  },
};
