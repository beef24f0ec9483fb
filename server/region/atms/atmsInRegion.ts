import { InputError } from "@domain/inputError";

import type { TCoverage } from "../coverage";
import { counted, quoted } from "../text";
import { swapped } from "./coordinates";
import type { TListedAtm } from "./listedAtm";

export function atmsInRegion(atms: TListedAtm[], covers: TCoverage): TListedAtm[] {
  const mirrored = atms.find((atm) => !covers(atm) && covers(swapped(atm)));
  if (mirrored) {
    throw new InputError(`The latitude and longitude of ATM ${quoted(mirrored.id)} are swapped.`);
  }
  const inside = atms.filter(covers);
  if (inside.length === 0) {
    const listed = counted(atms.length, "ATM");
    throw new InputError(`The list has ${listed}, all outside the map. Is it the right map?`);
  }
  return inside;
}
