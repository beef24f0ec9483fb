import type { IPoint } from "@domain/geometry";

import { toCsv, type TCsvRow } from "./csv";
import { TOWN_PLANE } from "./demoStart";

const IN_THE_STREET = { hasPhysicalKeypad: true, stepFree: true, indoor: false };
const INDOORS = { ...IN_THE_STREET, indoor: true };

/** The bank writes hours and descriptions in Spanish, and the app reads them as they are. */
const ATMS: [IPoint, TCsvRow][] = [
  [
    { x: 323, y: 113 },
    {
      id: "mayor",
      address: "Calle Mayor 14",
      ...IN_THE_STREET,
      description: "En la fachada. La ranura de la tarjeta está a la derecha del teclado.",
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
      hours: "De lunes a sábado, de 8:00 a 20:00",
      description: "En el vestíbulo, a tres pasos de la puerta automática, a la izquierda.",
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
      description: "Hay dos escalones delante del cajero.",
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
      description: "Junto a la puerta de la estación. El dinero sale por debajo del teclado.",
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
