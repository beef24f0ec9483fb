import { BANK_TEXTS, type AtmStatus, type BankText } from "@domain/atm";
import { LANGUAGES, type Language } from "@domain/user";

import { fold } from "../text";

/** Case, accents, spaces and punctuation never tell two answers apart. A tick or a cross does. */
function keyOf(text: string): string {
  return fold(text).replace(/[^\p{L}\p{N}\p{S}]/gu, "");
}

function lookUp<T extends string>(spellings: Record<T, string>): (text: string) => T | undefined {
  const meanings = new Map<string, T>();
  for (const meaning of Object.keys(spellings) as T[]) {
    for (const spelling of [meaning, ...spellings[meaning].split(",")]) {
      meanings.set(keyOf(spelling), meaning);
    }
  }
  return (text) => meanings.get(keyOf(text));
}

// Each list runs through English, Spanish, Catalan, Basque and Galician, without repeats.
const COLUMN_NAMES = {
  id: `atm id, identifier, code, atm code, terminal, terminal id, identificador, código, id cajero,
    código cajero, código de cajero, código del cajero, número de cajero, nº cajero, codi,
    id caixer, codi caixer, codi del caixer, identifikatzailea, identifikadorea, kodea,
    id caixeiro, código do caixeiro`,
  lat: "latitude, latitud, latitudea",
  lon: "lng, long, longitude, longitud, longitudea, luzera, lonxitude",
  coordinates: "coords, lat lon, lat lng, gps, coordenadas, coordenades, koordenatuak",
  address: `street address, street, addr:street, dirección, domicilio, calle, adreça, direcció,
    carrer, helbidea, helbide, kalea, enderezo, rúa`,
  houseNumber: "street number, addr:housenumber, número de portal, portal, atari zenbakia",
  hasPhysicalKeypad: `physical keypad, keypad, has keypad, teclado, teclado físico,
    tiene teclado, tiene teclado físico, con teclado físico, teclat, teclat físic, té teclat físic,
    teklatua, teklatu fisikoa, teklatu fisikoa du, ten teclado físico`,
  stepFree: `step-free entrance, step-free access, no steps, wheelchair, sin escalones,
    sin escaleras, sin barreras, acceso sin escalones, entrada sin escalones, silla de ruedas,
    sense esglaons, sense graons, sense escales, sense barreres, accés sense esglaons,
    accés sense graons, entrada sense esglaons, entrada sense graons, mailarik gabe,
    mailarik gabea, mailarik gabeko sarrera, eskailerarik gabe, oztoporik gabe, sen chanzos,
    sen banzos, sen escaleiras, sen barreiras, acceso sen chanzos, entrada sen chanzos,
    accessible, accesible, irisgarria`,
  indoor: `indoors, inside, interior, en interior, en el interior, dentro, a l'interior, dins,
    barruan, barrukoa, barnekoa, barnean, barrualdean, no interior`,
  status: "estado, estat, egoera",
  hours: "opening hours, horario, horarios, horari, horaris, ordutegia",
  description: "descripción, descripció, deskribapena, azalpena, descrición",
  hasAtm: "atm, tiene cajero, té caixer, ten caixeiro",
};

const LANGUAGE_NAMES: Record<Language, string> = {
  es: "es, Spanish, español, castellano, castellà, espanyol, gaztelania, gaztelaniaz, castelán",
  ca: "ca, Catalan, català, valenciano, valencià, katalana, katalanez",
  eu: "eu, Basque, euskera, vasco, basc, èuscar, euskara, euskaraz",
  gl: "gl, Galician, gallego, gallec, galiziera, galizieraz, galego",
  en: "en, English, inglés, anglès, ingelesa, ingelesez",
};

type TTranslatedColumn = `${BankText} (${Language})`;
export type TColumn = keyof typeof COLUMN_NAMES | TTranslatedColumn;

function translatedNames(text: BankText, language: Language): [TTranslatedColumn, string] {
  const languageNames = LANGUAGE_NAMES[language].split(",");
  const names = [text, ...COLUMN_NAMES[text].split(",")].flatMap((name) =>
    languageNames.flatMap((tongue) => ["", "en", "in"].map((link) => name + link + tongue)),
  );
  return [`${text} (${language})`, names.join()];
}

const columnSpelled = lookUp({
  ...COLUMN_NAMES,
  ...Object.fromEntries(
    BANK_TEXTS.flatMap((text) => LANGUAGES.map((language) => translatedNames(text, language))),
  ),
} as Record<TColumn, string>);

/** Staff add hints to headers, as in "Latitud (WGS84)". */
export function columnNamed(header: string): TColumn | undefined {
  return columnSpelled(header) ?? columnSpelled(header.split("(")[0]);
}

export const answerSpelled = lookUp({
  yes: "y, true, t, 1, 1.0, 1.00, sí, s, verdadero, cert, vertader, bai, egia, egiazkoa, verdadeiro",
  no: "n, false, f, 0, 0.0, 0.00, falso, fals, ez, gezurra, faltsua, non",
  // The empty spelling also covers "?" and "-".
  unknown: `, n/a, n/d, null, not known, limited, desconocido, sin datos, no consta, desconegut,
    sense dades, ezezaguna, descoñecido, sen datos`,
});

export const statusSpelled = lookUp<AtmStatus>({
  available: `in service, active, ok, disponible, operativo, en servicio, activo, operatiu,
    en servei, actiu, erabilgarri, erabilgarria, eskuragarri, martxan, dispoñible, en servizo`,
  outOfService: `out of order, unavailable, fuera de servicio, averiado, no disponible,
    fora de servei, avariat, zerbitzuz kanpo, matxuratuta, fóra de servizo, avariado`,
  noCash: `out of cash, sin efectivo, sin dinero, sense efectiu, sense diners, dirurik gabe,
    eskudirurik gabe, sen efectivo, sen cartos, sen diñeiro`,
});
