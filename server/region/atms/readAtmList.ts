import { readFile } from "node:fs/promises";
import { isDeepStrictEqual } from "node:util";

import { ATM_FACTS } from "@domain/atm";
import { metresBetween } from "@domain/geometry";
import { InputError } from "@domain/inputError";

import { readInputFile } from "../inputFile";
import { counted, decodeText, quoted } from "../text";
import { AtmRowReader } from "./atmRow";
import { readAtmTable, type IAtmTable } from "./atmTable";
import type { IAtmList, TListedAtm } from "./listedAtm";
import { columnNamed } from "./vocabulary";

const MAX_LIST_MB = 50;
const MAX_FAULTS_SHOWN = 20;
const SAME_SPOT_M = 25;

function isSameMachine(a: TListedAtm, b: TListedAtm): boolean {
  const differsOnlyInPosition = isDeepStrictEqual(a, { ...b, lat: a.lat, lon: a.lon });
  return differsOnlyInPosition && metresBetween(a, b) <= SAME_SPOT_M;
}

function describeColumns({ headers, columns }: IAtmTable): string[] {
  const unread = headers.filter((header) => header && !columnNamed(header)).map(quoted);
  const absent = ATM_FACTS.filter((fact) => !columns.has(fact));
  return [
    unread.length > 0 ? `Columns not read: ${unread.join(", ")}.` : [],
    absent.length > 0 ? `No column for ${absent.join(", ")}: users will hear "not known".` : [],
  ].flat();
}

export function parseAtmList(bytes: Uint8Array): IAtmList {
  const table = readAtmTable(decodeText(bytes));
  const firstById = new Map<string, { atm: TListedAtm; row: number }>();
  const notes = describeColumns(table);
  const faults: string[] = [];
  let withoutAtm = 0;

  const add = (atm: TListedAtm, row: number): void => {
    const first = firstById.get(atm.id);
    if (!first) return void firstById.set(atm.id, { atm, row });
    const duplicate = `duplicate id ${quoted(atm.id)}, first used in row ${first.row}`;
    if (!isSameMachine(first.atm, atm)) throw new InputError(`${duplicate}.`);
    notes.push(`Row ${row}: ${duplicate} for the same machine. The first is kept.`);
  };

  for (const row of table.rows) {
    try {
      const reader = new AtmRowReader(table, row);
      if (reader.isTotal) notes.push(`Row ${row.number}: a total, left out.`);
      else if (reader.saysNoAtm) withoutAtm++;
      else add(reader.toAtm(), row.number);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      if (faults.length === MAX_FAULTS_SHOWN) {
        faults.push("Later rows have faults too.");
        break;
      }
      faults.push(`Row ${row.number}: ${error.message}`);
    }
  }

  if (faults.length > 0) throw new InputError(["Mend these rows:", ...faults].join("\n  "));
  if (firstById.size === 0) throw new InputError("It lists no ATMs.");
  if (withoutAtm > 0) notes.push(`Left out ${counted(withoutAtm, "row")} marked as having no ATM.`);
  return { atms: [...firstById.values()].map(({ atm }) => atm), notes };
}

export function readAtmList(file: string): Promise<IAtmList> {
  return readInputFile({ kind: "ATM list", path: file, maxMb: MAX_LIST_MB }, async () =>
    parseAtmList(await readFile(file)),
  );
}
