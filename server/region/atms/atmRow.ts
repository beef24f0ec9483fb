import { BANK_TEXTS, type AtmFact, type AtmStatus, type AtmTexts } from "@domain/atm";
import type { Position } from "@domain/geometry";
import { InputError } from "@domain/inputError";
import { LANGUAGES } from "@domain/user";

import { quoted, tidy } from "../text";
import type { IAtmRow, IAtmTable } from "./atmTable";
import { readPosition, readPositionPair } from "./coordinates";
import { statedFacts, type TListedAtm } from "./listedAtm";
import { answerSpelled, statusSpelled, type TColumn } from "./vocabulary";

const MAX_ID_LENGTH = 128;
const MAX_TEXT_LENGTHS = { hours: 300, description: 1000 };
const MAX_OTHER_LENGTH = 300;
/** What a spreadsheet makes of a long number, losing its last digits. */
const ROUNDED_NUMBER = /^\d[.,]\d+E\+\d+$/i;
const FORMULA_ERROR = /^#[¡¿]?[\p{L}/0]+[!?]$|^#N\/[AD]$|^#{3,}$/u;

/** A space after the separator hides a cell's quotation marks from the CSV parser. */
function cellText(raw: string): string {
  return tidy(raw.replace(/^ +"(.*)" *$/, "$1"));
}

/** Reads one row's cells by their meaning. Each fault is an InputError. */
export class AtmRowReader {
  constructor(
    private readonly table: IAtmTable,
    private readonly row: IAtmRow,
  ) {}

  /** Lists of branches say which of them have no ATM. */
  get saysNoAtm(): boolean {
    return answerSpelled(this.cell("hasAtm")) === "no";
  }

  /** The sums that a spreadsheet adds below a table could pass for a position. */
  get isTotal(): boolean {
    return /^(total|totales|totals|guztira|suma)$/i.test(this.cell("id"));
  }

  toAtm(): TListedAtm {
    this.checkShape();
    return {
      id: this.id(),
      ...this.position(),
      address: this.address(),
      status: this.status(),
      ...statedFacts((fact) => this.fact(fact)),
      ...this.texts(),
    };
  }

  private checkShape(): void {
    const { cells } = this.row;
    const width = this.table.headers.length;
    if (cells.slice(width).some(tidy)) {
      throw new InputError(
        `it has ${cells.length} cells and the header has ${width}. ` +
          "Put values that contain the separator in quotation marks.",
      );
    }
  }

  private cell(column: TColumn, maxLength = MAX_OTHER_LENGTH): string {
    const index = this.table.columns.get(column);
    if (index === undefined) return "";
    const text = cellText(this.row.cells[index] ?? "");
    if (text.length > maxLength) throw new InputError(`${column} is over ${maxLength} characters.`);
    if (FORMULA_ERROR.test(text)) {
      throw new InputError(`${column} holds the spreadsheet error ${quoted(text)}.`);
    }
    return text;
  }

  private id(): string {
    const id = this.cell("id", MAX_ID_LENGTH);
    if (!id) throw new InputError("the id is missing.");
    if (ROUNDED_NUMBER.test(id)) {
      throw new InputError(`the id ${quoted(id)} has lost digits. Format its column as text.`);
    }
    return id;
  }

  private position(): Position {
    const { columns } = this.table;
    return columns.has("lat") && columns.has("lon")
      ? readPosition(this.cell("lat"), this.cell("lon"))
      : readPositionPair(this.cell("coordinates"));
  }

  private address(): string {
    const street = this.cell("address");
    const answer = answerSpelled(street);
    if (answer === "unknown") return "";
    if (answer) throw new InputError(`the address is ${quoted(street)}. Is a cell missing?`);
    return `${street} ${this.cell("houseNumber")}`.trim();
  }

  private status(): AtmStatus {
    const text = this.cell("status");
    const status = text ? statusSpelled(text) : "available";
    if (status) return status;
    throw new InputError(`the status ${quoted(text)} is not available, outOfService or noCash.`);
  }

  /** Without a plain column, the first translation serves the languages that have none. */
  private texts(): AtmTexts {
    const texts: AtmTexts = {};
    for (const name of BANK_TEXTS) {
      const plain = this.cell(name, MAX_TEXT_LENGTHS[name]);
      if (plain) texts[name] = plain;
      for (const language of LANGUAGES) {
        const translated = this.cell(`${name} (${language})`, MAX_TEXT_LENGTHS[name]);
        if (!translated) continue;
        texts[name] ??= translated;
        ((texts.translations ??= {})[language] ??= {})[name] = translated;
      }
    }
    return texts;
  }

  private fact(fact: AtmFact): boolean | undefined {
    const text = this.cell(fact);
    // Punctuation is ignored in words, but "10" and "-1" must not pass for 1.0 and 1.
    const isOtherNumber = /\d/.test(text) && !/^[01]([.,]0+)?$/.test(text);
    const answer = isOtherNumber ? undefined : answerSpelled(text);
    if (!answer) throw new InputError(`${fact} is ${quoted(text)}. Write yes, no or nothing.`);
    return answer === "unknown" ? undefined : answer === "yes";
  }
}
