import type { BankText } from "@domain/atm";
import type { IPoint } from "@domain/geometry";
import { LANGUAGES } from "@domain/user";

import { bankTexts, type TBankText } from "../bankTexts";
import { toCsv, type TCsvRow } from "./csv";
import { TOWN_PLANE } from "./demoStart";

const IN_THE_STREET = { hasPhysicalKeypad: true, stepFree: true, indoor: false };
const INDOORS = { ...IN_THE_STREET, indoor: true };

function inEachLanguage(column: BankText, text: TBankText): TCsvRow {
  return Object.fromEntries(
    LANGUAGES.map((language) => [`${column} (${language})`, bankTexts(language)[text]]),
  );
}

const ATMS: [IPoint, TCsvRow][] = [
  [
    { x: 323, y: 113 },
    {
      id: "mayor",
      address: "Calle Mayor 14",
      ...IN_THE_STREET,
      ...inEachLanguage("description", "onFacade"),
    },
  ],
  [
    { x: 77, y: 9 },
    {
      id: "constitucion",
      address: "Avenida de la Constitución 3",
      ...IN_THE_STREET,
      status: "outOfService",
    },
  ],
  [
    { x: 604, y: 247 },
    { id: "alta", address: "Calle Alta 23", ...IN_THE_STREET, hasPhysicalKeypad: false },
  ],
  [
    { x: 407, y: 36 },
    {
      id: "mercado",
      address: "Calle del Mercado 10",
      ...INDOORS,
      ...inEachLanguage("hours", "lobbyHours"),
      ...inEachLanguage("description", "inLobby"),
    },
  ],
  [
    { x: 263, y: -127 },
    { id: "huertas", address: "Calle de las Huertas 12", ...IN_THE_STREET, status: "noCash" },
  ],
  [
    { x: 490, y: 226 },
    { id: "fuente", address: "Plaza de la Fuente 2", ...IN_THE_STREET },
  ],
  [
    { x: 527, y: -84 },
    {
      id: "iglesia",
      address: "Calle de la Iglesia 6",
      ...IN_THE_STREET,
      stepFree: false,
      ...inEachLanguage("description", "upTwoStairs"),
    },
  ],
  [
    { x: 703, y: 335 },
    { id: "mirador", address: "Subida al Mirador 1", ...IN_THE_STREET, stepFree: false },
  ],
  [
    { x: 887, y: -36 },
    { id: "fleming", address: "Calle del Doctor Fleming 8", ...INDOORS },
  ],
  // The bank has said nothing about this one, so its address comes from the map.
  [{ x: 676, y: 127 }, { id: "sin-datos" }],
  [
    { x: 1607, y: -36 },
    {
      id: "estacion",
      address: "Paseo de la Estación 8",
      ...IN_THE_STREET,
      ...inEachLanguage("description", "byStationDoor"),
    },
  ],
];

export function townAtmList(): string {
  return toCsv(
    ATMS.map(([point, facts]) => {
      const { lat, lon } = TOWN_PLANE.toPosition(point);
      return { ...facts, lat: lat.toFixed(6), lon: lon.toFixed(6) };
    }),
  );
}
