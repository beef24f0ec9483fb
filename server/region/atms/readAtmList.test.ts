import { atmSchema, bankText, type BankText } from "@domain/atm";
import { InputError } from "@domain/inputError";
import { LANGUAGES } from "@domain/user";
import { toCsv } from "@sandbox/town/csv";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { parseAtmList } from "./readAtmList";

const HEADER = "id,lat,lon,address,hasPhysicalKeypad,stepFree,indoor";
const ROW = "007,40.4168,-3.7038,Plaza de España 4,true,true,false";
const CLEAN = `${HEADER}\n${ROW}\n`;
const SEMICOLONS = CLEAN.replaceAll(",", ";").replaceAll(".", ",");
const ATM = {
  id: "007",
  lat: 40.4168,
  lon: -3.7038,
  address: "Plaza de España 4",
  status: "available",
  hasPhysicalKeypad: true,
  stepFree: true,
  indoor: false,
  unknown: [],
};

const read = (content: string | Uint8Array) => parseAtmList(Buffer.from(content));
const withAnswers = (header: string, yes: string, no: string) =>
  `${header}\n${ROW.replaceAll("true", yes).replace("false", no)}`;

describe("the bank's ATM list", () => {
  it.each<[string, string | Uint8Array]>([
    ["a clean file", CLEAN],
    ["semicolons and decimal commas", SEMICOLONS],
    ["tabs", CLEAN.replaceAll(",", "\t")],
    ["quoted decimal commas", CLEAN.replace("40.4168,-3.7038", '"40,4168", "-3.7038"')],
    ["a byte-order mark and Windows line ends", `\uFEFF${CLEAN.replaceAll("\n", "\r\n")}`],
    ["Windows-1252", Buffer.from(SEMICOLONS, "latin1")],
    ["Excel's Unicode text", Buffer.from(`\uFEFF${CLEAN.replaceAll(",", "\t")}`, "utf16le")],
    ["a title and empty rows", `sep=;\n"Cajeros, 2025" (borrador)\n;;;\n\n${SEMICOLONS};;;;;;\n\n`],
    ["a row of totals", `${CLEAN}Total,40.4168,-3.7038,,,,`],
    ["a repeated header", CLEAN + HEADER],
    [
      "another order and case",
      "INDOOR,Step Free,KEYPAD,Address,LON,LAT,ID\n0,1,1,Plaza de España 4,-3.7038,40.4168,007",
    ],
    [
      "Spanish",
      withAnswers(
        "Código,Latitud (WGS84),Longitud,Dirección,Teclado físico,Sin escalones,Interior",
        "Sí",
        "NO",
      ),
    ],
    [
      "Catalan",
      withAnswers(
        "Codi,Latitud,Longitud,Adreça,Teclat físic,Sense esglaons,Interior",
        "CERT",
        "FALS",
      ),
    ],
    [
      "Basque",
      withAnswers(
        "Kodea,Latitudea,Longitudea,Helbidea,Teklatu fisikoa,Mailarik gabe,Barruan",
        "bai",
        "ez",
      ),
    ],
    [
      "Galician",
      withAnswers("Código,Latitude,Lonxitude,Enderezo,Teclado,Sen chanzos,Interior", "si", "non"),
    ],
    ["compass letters", CLEAN.replace("40.4168,-3.7038", "40.4168° N,3.7038° O")],
    ...[
      '"[-3.7038, 40.4168]"',
      "POINT (-3.7038 40.4168)",
      '"40.4168, -3.7038"',
      '"40,4168; -3,7038"',
    ].map((cell): [string, string] => [
      `one cell, ${cell}`,
      CLEAN.replace("lat,lon", "coordinates").replace("40.4168,-3.7038", cell),
    ]),
  ])("reads %s", (_, content) => {
    expect(read(content).atms).toEqual([ATM]);
  });

  it("reads the characters that Windows-1252 has and Latin-1 lacks", () => {
    const list = Buffer.from("id,lat,lon,address\n1,41,2,Carrer d\x92Arag\xf3", "latin1");
    expect(read(list).atms[0].address).toBe("Carrer d’Aragó");
  });

  it("reads status, hours and description", () => {
    const { atms } = read(
      `${HEADER},Estado,Horario,Descripción\n${ROW},Sin efectivo,8-20,"A la\nderecha"`,
    );
    expect(atms).toEqual([
      { ...ATM, status: "noCash", hours: "8-20", description: "A la derecha" },
    ]);
  });

  it("reads hours and descriptions in several languages", () => {
    const { atms, notes } = read(
      `${HEADER},Horario,Horari en català,description_en,Descripción (Euskera)\n` +
        `${ROW},Mañanas,Matins,On the right,Eskuinean`,
    );
    const texts = (name: BankText) =>
      LANGUAGES.map((language) => bankText(atms[0], name, language));
    expect(texts("hours")).toEqual(["Mañanas", "Matins", "Mañanas", "Mañanas", "Mañanas"]);
    expect(texts("description")).toEqual([...Array(4).fill("Eskuinean"), "On the right"]);
    expect(notes).toEqual([]);
  });

  it("never turns silence into a fact, and says which columns it did not read", () => {
    const { atms, notes } = read("id,lat,lon,Tecaldo,stepFree,indoor\n1,40,-3,yes,?,no");
    expect(atms[0]).toMatchObject({
      hasPhysicalKeypad: false,
      stepFree: false,
      unknown: ["hasPhysicalKeypad", "stepFree"],
    });
    expect(notes.join()).toMatch(/not read: "Tecaldo".*No column for hasPhysicalKeypad/);
  });

  it("leaves out branches that have no ATM", () => {
    const { atms, notes } = read("id,lat,lon,atm\na,40,-3,yes\nb,40,-3,no\nc,40,-3,");
    expect(atms.map(({ id }) => id)).toEqual(["a", "c"]);
    expect(notes).toContain("Left out 1 row marked as having no ATM.");
  });

  it("keeps one of a machine that is listed twice, and says so", () => {
    const { atms, notes } = read(CLEAN + ROW.replace("40.4168", "40.4169"));
    expect(atms).toEqual([ATM]);
    expect(notes.join()).toMatch(/Row 3: duplicate id "007"/);
  });

  it.each([
    ["007,41,-3,Calle,1,1,1", /Row 5: duplicate id "007", first used in row 3/],
    [ROW.replace("true", "false"), /Row 5: duplicate id/],
    ["8,-3.7,40.4,Calle,1,1,1", /Row 5: .* are swapped/],
    ["8,40,4168,-3,7038,Calle,1,1,1", /Row 5: it has 9 cells and the header has 7/],
    ["8,40.416.800,-3,Calle,1,1,1", /Row 5: the latitude "40.416.800" is not in degrees/],
    ["8,4474000,440000,Calle,1,1,1", /Row 5: .* out of range/],
    ["8,,-3,Calle,1,1,1", /Row 5: the latitude is missing/],
    ["8,0,0,Calle,1,1,1", /Row 5: the position is missing/],
    [",40,-3,Calle,1,1,1", /Row 5: the id is missing/],
    ["1.23E+11,40,-3,Calle,1,1,1", /Row 5: .* has lost digits/],
    ["8,40,-3,Calle,quizá,1,1", /Row 5: hasPhysicalKeypad is "quizá"/],
    ["8,40,-3,Calle,1,10,1", /Row 5: stepFree is "10"/],
    ["8,40,-3,Calle,1,✔,1", /Row 5: stepFree is "✔"/],
    ["8,40,-3,true,true,false", /Row 5: .* Is a cell missing/],
    ["8,40,-3,#¡REF!,1,1,1", /Row 5: address holds the spreadsheet error/],
    ['8,40,-3,"Calle,1,1,1\n9,40,-3,"Calle",1,1,1', /Row 5: a quotation mark/],
    [`8,40,-3,${"a".repeat(301)},1,1,1`, /Row 5: address is over 300 characters/],
  ])("names the row and the cause of fault %#", (row, message) => {
    expect(() => read(`Cajeros\n${CLEAN}\n${row}`)).toThrow(message);
  });

  it("does not take a mark that it cannot read for an available ATM", () => {
    expect(() => read("id,lat,lon,status\n1,40,-3,❌")).toThrow(/Row 2: the status/);
    expect(() => read("id,lat,lon,status\n1,40,-3,?")).toThrow(/Row 2: the status/);
  });

  it.each([
    [HEADER, /lists no ATMs/],
    [ROW, /names the columns id, lat and lon/],
    ["PK\u0003\u0004", /Save the sheet as CSV/],
    ["id,lat,lon,latitud\n1,40,-3,41", /"lat" and "latitud" both mean lat/],
    [`${HEADER}\n${"x\n".repeat(1000)}`, /Row 21: .*\n  Later rows have faults too.$/],
  ])("refuses the whole of file %#", (content, message) => {
    expect(() => read(content)).toThrow(message);
  });

  it("reads back any list that it is given", () => {
    const degrees = (min: number, max: number) =>
      fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
    const atm = fc.record({
      id: fc.uuid(),
      lat: degrees(27, 44),
      lon: degrees(-19, 5),
      address: fc.stringMatching(/^Calle [a-zñç,;"'|]{1,20}$/),
      stepFree: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.uniqueArray(atm, { minLength: 1, selector: ({ id }) => id }), (atms) => {
        expect(read(toCsv(atms)).atms).toMatchObject(atms.map((each) => ({ ...each })));
      }),
      { seed: 1 },
    );
  });

  it("answers any damage with valid ATMs or a message", () => {
    const noise = fc.oneof(
      fc.constantFrom(...',;"\n\r\t\0-.e9'),
      fc.string({ unit: "binary", maxLength: 3 }),
    );
    const edits = fc.array(fc.tuple(fc.nat(CLEAN.length), fc.nat(3), noise), { maxLength: 4 });
    fc.assert(
      fc.property(edits, (changes) => {
        const text = changes.reduce(
          (old, [at, cut, added]) => old.slice(0, at) + added + old.slice(at + cut),
          CLEAN,
        );
        try {
          for (const atm of read(text).atms) atmSchema.parse({ ...atm, updatedAt: "" });
        } catch (error) {
          expect(error).toBeInstanceOf(InputError);
        }
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});
