import { fold } from "../text";

/** Kinds of street, each under one word, whatever the language or abbreviation. */
const STREET_KINDS = {
  calle: "c cl cll carrer rua r kalea kale k street",
  avenida: "av avd avda ave avgda avinguda etorbidea etorb hiribidea avenue",
  plaza: "pl pz pza plza pca placa praza enparantza square",
  paseo: "po ps pso pg passeig pasealekua ibilbidea",
  carretera: "ctra crta cra estrada errepidea road",
  camino: "cno cmno cami camino bidea",
  pasaje: "pje psje ptge passatge pasaxe",
  travesia: "trav trva travessera travessia zeharkalea",
  ronda: "rda",
  rambla: "rbla",
  glorieta: "gta",
  urbanizacion: "urb urbanitzacio",
};

const ABBREVIATIONS = {
  doctor: "dr",
  doctora: "dra",
  don: "d",
  dona: "dna",
  francisco: "fco",
  general: "gral",
  ingeniero: "ing",
  maria: "ma",
  nuestra: "ntra",
  parque: "pque parc",
  presidente: "pdte",
  profesor: "prof",
  san: "s sant st",
  santa: "sta",
  santo: "sto",
  senora: "sra",
};

const FILLERS = new Set(
  "a al as da das de del dels do dos e el els i l la las les los o os the y n no num numero".split(
    " ",
  ),
);

const FULL_FORMS = new Map(
  Object.entries({ ...STREET_KINDS, ...ABBREVIATIONS }).flatMap(([word, others]) =>
    others.split(" ").map((other) => [other, word]),
  ),
);

export const isStreetKind = (word: string): boolean => Object.hasOwn(STREET_KINDS, word);

export const isNumber = (word: string): boolean => /^\d/.test(word);

/** The words that tell one name from another, without accents and written out in full. */
export function wordsOf(text: string): string[] {
  const plain = fold(text)
    .replace(/\bs\/n\b/g, " ")
    .replace(/\b[dl]['’]/g, " ")
    .replace(/l[·.]l/g, "ll");
  return (plain.match(/\d+(?:\p{L}(?!\p{L}))?|\p{L}+/gu) ?? [])
    .filter((word) => !FILLERS.has(word))
    .map((word) => FULL_FORMS.get(word) ?? word);
}

/** The same for a street and its addresses, which often leave out "Calle" or abbreviate. */
export function streetKey(name: string): string {
  const words = wordsOf(name).filter((word) => word !== "calle");
  return words.join(" ") || name;
}

const DAYS =
  `primero dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince
  dieciseis diecisiete dieciocho diecinueve veinte veintiuno veintidos veintitres veinticuatro
  veinticinco veintiseis veintisiete veintiocho veintinueve treinta`.split(/\s+/);
const NAMED_DATE = new RegExp(
  `\\b(${DAYS.join("|")})(?= de (enero|febrero|marzo|abril|mayo|junio|julio|agosto|septiembre|octubre|noviembre|diciembre))`,
);

/** "Avenida Primero de Mayo" as a recogniser writes it, with "1"; undefined for other names. */
export function withDayInDigits(name: string): string | undefined {
  const plain = fold(name);
  const inDigits = plain.replace(NAMED_DATE, (day) => String(DAYS.indexOf(day) + 1));
  return inDigits === plain ? undefined : inDigits;
}
