import { positionSchema, type Position } from "@domain/geometry";
import { InputError } from "@domain/inputError";

import { quoted } from "../text";

const DEGREES = /^'?([+-]?)(\d*[.,]?\d+(?:e[+-]?\d+)?) ?[°º]? ?([NSEWO]?)$/i;
const HEMISPHERES = { latitude: "NS", longitude: "EWO" };
const NEGATIVE_HEMISPHERE = /[SWO]/i;
const LONGITUDE_FIRST = /^(?:\[(.*)\]|POINT ?\((.*)\))$/i;

function readDegrees(text: string, axis: keyof typeof HEMISPHERES): number {
  if (!text) throw new InputError(`the ${axis} is missing.`);
  const [, sign, digits, hemisphere] = DEGREES.exec(text.replace(/[−–]/, "-")) ?? [];
  if (!digits || (sign && hemisphere) || !HEMISPHERES[axis].includes(hemisphere.toUpperCase())) {
    throw new InputError(`the ${axis} ${quoted(text)} is not in degrees, such as 40.4168.`);
  }
  const size = Number(digits.replace(",", "."));
  return sign === "-" || NEGATIVE_HEMISPHERE.test(hemisphere) ? 0 - size : size;
}

/** A box around the peninsula, the Balearics, the Canaries, Ceuta and Melilla. */
function isNearSpain({ lat, lon }: Position): boolean {
  return lat >= 27 && lat <= 44 && lon >= -19 && lon <= 5;
}

export function swapped({ lat, lon }: Position): Position {
  return { lat: lon, lon: lat };
}

export function readPosition(latText: string, lonText: string): Position {
  const position = {
    lat: readDegrees(latText, "latitude"),
    lon: readDegrees(lonText, "longitude"),
  };
  const values = `latitude ${quoted(latText)} and longitude ${quoted(lonText)}`;
  if (isNearSpain(swapped(position))) throw new InputError(`${values} are swapped.`);
  if (position.lat === 0 && position.lon === 0) throw new InputError("the position is missing.");
  if (!positionSchema.safeParse(position).success) {
    throw new InputError(`${values} are out of range. Give degrees, such as 40.4168 and -3.7038.`);
  }
  return position;
}

/** One cell: `[lon, lat]` as in GeoJSON, `POINT (lon lat)` as in WKT, or else `lat, lon`. */
export function readPositionPair(text: string): Position {
  const match = LONGITUDE_FIRST.exec(text);
  const pair = (match?.[1] ?? match?.[2] ?? text.replace(/^\((.*)\)$/, "$1")).trim();
  const parts = pair.split(pair.includes(".") ? /[,; ]+/ : /,? ?; ?|,? /);
  if (parts.length !== 2) throw new InputError(`${quoted(text)} is not a pair of coordinates.`);
  return match ? readPosition(parts[1], parts[0]) : readPosition(parts[0], parts[1]);
}
