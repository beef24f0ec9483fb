import { LANGUAGES, type Language } from "@domain/user";
import { textsOf } from "@test/translationTexts";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { COMMANDS, type IChoice, type TCommand } from "../command";
import { LEXICONS } from "./lexicon";
import { understand } from "./understand";
import { commandWord, vocabulary } from "./vocabulary";

function choice(id: string, name: string, commands: TCommand[] = [], more = {}): IChoice {
  return { id, names: [name], commands, ...more };
}

function heard(language: Language, utterance: string, choices?: IChoice[]) {
  const meaning = understand(language, utterance, choices && { choices, acceptsAmount: false });
  return meaning.intent === "choice" ? `#${meaning.id}` : meaning.intent;
}

/** Model-labelled rows of "utterance = meaning", where "#id" is a choice. */
function check(language: Language, rows: string, choices?: IChoice[]) {
  it.each(rows.split(/;\s+/).map((row) => row.split(" = ")))(
    `${language}: %s is %s`,
    (said, meant) => {
      expect(heard(language, said, choices)).toBe(meant);
    },
  );
}

describe("commands", () => {
  check(
    "es",
    `¿Puedes repetir, por favor? = repeat; repítamelo = repeat; no te he entendido = repeat;
     vuelve atrás = back; ATRAS = back; necesito ayuda = help; donde estoy = whereAmI;
     cancele la reserva = cancel; sí, cancela = cancel; ya he llegado = atMachine;
     todavía no he llegado = unknown; el cajero no funciona = cannotUseAtm; no, gracias = no;
     si llueve = unknown; si el cajero está aquí = unknown; un segundo = unknown; no sé = unknown; claro que no = no; sí, no = ambiguous;
     quiero sacar dinero = withdraw; habla más despacio = less; estoy en la otra acera = otherSide;
     ya me he bajado = alighted; ya me he subido al autobús = boarded; no repitas = unknown;
     pausa y cancela = ambiguous; sin cancelar = unknown; ir en autobús = transit`,
  );
  check(
    "ca",
    `repetix = repeat; ho pots repetir, si us plau? = repeat; de nou = repeat; arrere = back;
     torna enrera = back; cancel.la = cancel; canceŀleu la reserva = cancel; on sóc = whereAmI;
     d’acord = yes; vull traure diners = withdraw; vull treure doblers = withdraw; ajudau-me = help;
     ja som arribat = atMachine; no ho cancel·lis = no; el següent = next; no puc passar = blocked`,
  );
  check(
    "eu",
    `errepika ezazu, mesedez = repeat; esan berriro = repeat; atzera egin = back; ezkerrera = unknown;
     ezeztatu erreserba = cancel; ez ezeztatu = no; ez utzi = no; bai, mesedez = yes; ez dakit = unknown;
     laguntza behar dut = help; non nago = whereAmI; ez naiz iritsi = unknown; pauso = unknown;
     kutxazaina ez dabil = cannotUseAtm; dirua atera nahi dut = withdraw; ez, eskerrik asko = no`,
  );
  check(
    "gl",
    `repita, por favor = repeat; volve atras = back; axúdame = help; xa estou no caixeiro = atMachine;
     non canceles = no; si = yes; onde estou = whereAmI; quero sacar cartos = withdraw;
     non, grazas = no; o camiño está cortado = blocked; aínda non cheguei = unknown`,
  );
  check(
    "en",
    `could you say that again please = repeat; go back = back; no, don't cancel = no; yes please = yes;
     do not cancel the trip = no; I'm at the cash machine = atMachine; I'm not at the machine = unknown;
     the next one = next; no problem = unknown; yes but wait = unknown; not ok = ambiguous;
     I can't use this machine = cannotUseAtm; repeat my last withdrawal = repeatLast; right = unknown;
     I want to withdraw cash = withdraw; where am I now = whereAmI; constructor = unknown;
     he said the meeting was cancelled and went back home = unknown; no I can't get through = unknown`,
  );

  check(
    "es",
    `¿cómo? = repeat; vuelve para atrás = back; para un momento = pause; voy a pie = walk;
     ¿en qué calle estoy? = whereAmI; ¿he llegado? = whereAmI; he encontrado el cajero = atMachine`,
  );
  check(
    "ca",
    "què? = repeat; espera un segon = pause; hi vaig a peu = walk; falta molt? = whereAmI",
  );
  check("eu", "zer? = repeat; itxaron une bat = pause; iritsi al naiz = whereAmI");
  check("gl", "como? = repeat; agarda un segundo = pause; vou a pé = walk");
  check(
    "en",
    `sorry what = repeat; have I arrived = whereAmI; am I at the machine = whereAmI;
     wait a second = pause; the road is closed = blocked; I'm across the road = otherSide`,
  );

  check("es", "¿qué dices? = repeat; quiero efectivo = withdraw; ahora sí, he llegado = atMachine");
  check("en", "try that again = retry; I've got on the tram = boarded; I want money = withdraw");

  describe.each(LANGUAGES)("in %s", (language) => {
    const everyCommand = COMMANDS.map((command) => choice(command, "", [command]));

    it("understands the wording that it tells the user, with or without accents", () => {
      const misheard = COMMANDS.filter((command) => {
        const wording = commandWord(language, command);
        const bare = wording.normalize("NFD").replace(/\p{M}/gu, "").toUpperCase();
        return (
          /[|?]/.test(wording) ||
          heard(language, wording) !== command ||
          heard(language, bare, everyCommand) !== `#${command}`
        );
      });
      expect(misheard).toEqual([]);
    });

    it("hints only what it then understands", () => {
      const choices = [
        choice("help", "?", ["help"]),
        choice("row", "Gran Vía", [], { position: 2 }),
      ];
      const context = { choices, acceptsAmount: true };
      const hints = vocabulary(language, context).filter((hint) => hint !== "?");
      expect(hints).toHaveLength(33);
      expect(
        hints.filter((hint) => understand(language, hint, context).intent === "unknown"),
      ).toEqual([]);
    });
  });
});

describe("a question", () => {
  const cancelling = [
    choice("cancel", "Yes, cancel", ["yes"]),
    choice("keep", "No, keep it", ["no", "resume"]),
  ];
  check(
    "en",
    `yes = #cancel; yes cancel it please = #cancel; cancel = cancel; No, keep it. = #keep;
     keep it = #keep; no keep the reservation = #keep; no, don't cancel = #keep; don't cancel = #keep;
     don't keep it = unknown; yes, don't cancel = ambiguous; yes keep it = #keep; carry on = #keep`,
    cancelling,
  );
  const reserving = [
    choice("reserve", "Sí, reservar", ["yes"]),
    choice("change", "No, cambiar", ["no", "cancel"]),
  ];
  check(
    "es",
    `vale = #reserve; sí, resérvalo = #reserve; sí sí = #reserve; sí, ochenta = unknown; no = #change;
     no reservar = unknown; vale, cancela = #change; no canceles = ambiguous; no, cancela = #change;
     sí, pero espera = unknown; no vale = #change; cambia = #change`,
    reserving,
  );
});

describe.each(LANGUAGES)("the app's own questions in %s", (language) => {
  const texts = textsOf(language);
  const pairs = [...texts].flatMap(([key, yes]) => {
    const no = texts.get(key.replace(/\.yes$/, ".no")) ?? "";
    const isAnswer =
      key.endsWith(".yes") && yes.toLowerCase().startsWith(`${commandWord(language, "yes")},`);
    return isAnswer ? [[yes, no]] : [];
  });

  it.each(pairs)("tells %s from %s", (yes, no) => {
    const choices = [choice("yes", yes, ["yes"]), choice("no", no, ["no"])];
    const action = yes.split(",")[1];
    expect(heard(language, yes.replace(",", ""), choices)).toBe("#yes");
    expect(heard(language, no.replace(",", ""), choices)).toBe("#no");
    expect(heard(language, `${commandWord(language, "no")} ${action}`, choices)).not.toBe("#yes");
  });
});

describe("rows", () => {
  const machines = [
    choice("choose", "Elegir", ["choose", "yes"]),
    choice("next", "Siguiente", ["next"]),
    choice("help", "Ayuda", ["help"]),
    ...[
      "Calle Mayor, 21",
      "Plaza Mayor, 3",
      "Calle de la Ayuda",
      "Paseo San Martín",
      "Ronda Martínez",
    ].map((street, index) => choice(`${index + 1}`, street, [], { position: index + 1 })),
  ];
  check(
    "es",
    `el segundo = #2; elige el tercero = #3; número cuatro = #4; el último = #5; uno = #1; el 2º = #2;
     mayor = ambiguous; plaza mayor = #2; el de la calle mayor = #1; mayor veintiuno = #1; martín = #4;
     calle de la ayuda = #3; ayuda = #help; no, el segundo = #2; el segundo no = unknown; un segundo = unknown;
     el primero o el segundo = unknown; el noveno = unknown; los dos = unknown; quiero este = #choose; calle nueva = unknown;
     sí, el siguiente = #next; no, el siguiente = #next; plaza mayor no = unknown`,
    machines,
  );
  const cards = [
    choice("a", "Debit card ending in 1204", ["debit"], { position: 1, digits: "1204" }),
    choice("b", "Credit card ending in 0731", ["credit"], { position: 2, digits: "0731" }),
    choice("c", "Debit card ending in 5566", ["debit"], { position: 3, digits: "5566" }),
  ];
  check(
    "en",
    `credit = #b; use my credit card = #b; with my credit card = #b; debit = ambiguous; 12 04 = #a;
     one two zero four = #a; one two oh four = #a; ending in fifty-five sixty-six = #c; 0731 = #b;
     debit 5566 = #c; credit 5566 = ambiguous; the second one = #b; not the credit card = unknown;
     9999 = unknown; the other one = unknown`,
    cards,
  );
  check("eu", "bigarrena = #b; bat bi zero lau = #a; kreditu txartelarekin = #b", cards);
  check("es", "con la tarjeta de crédito = #b; la acabada en doce cero cuatro = #a", cards);
  check("ca", "amb la de crèdit = #b; la darrera = #c", cards);
  check("gl", "coa tarxeta de crédito = #b; a primeira = #a", cards);
});

describe("near words", () => {
  const choices = [
    choice("repeat", "Repeat", ["repeat"]),
    choice("last", "Repeat last withdrawal", ["repeatLast"]),
    choice("continue", "Continue", ["resume", "next"]),
    choice("next", "Next", ["next"]),
    choice("wait", "Keep waiting", ["keepWaiting"]),
    choice("flat", "Route without stairs"),
    choice("no", "No thanks"),
  ];
  check(
    "en",
    `repeat = #repeat; repeat last withdrawal please = #last; forward = #next; wait = #wait;
     without stairs = #flat; stairs = unknown; no thanks = #no; settings = settings`,
    choices,
  );
});

describe.each(LANGUAGES)("any utterance in %s", (language) => {
  const { commands, roles } = LEXICONS[language];
  const words = [...Object.values(commands), ...Object.values(roles)].join(" ").split(/[\s,|?]+/);
  const babble = fc.array(fc.constantFrom(...words, ",", "20"), { maxLength: 4 });
  const question = [
    choice("yes", "Confirm", ["yes", "choose", "resume"]),
    choice("no", "Keep", ["no"]),
  ];

  it("is never a yes or a cancellation when it holds a no", () => {
    const property = fc.property(babble, babble, (before, after) => {
      const utterance = [...before, commandWord(language, "no"), ...after].join(" ");
      expect(["yes", "cancel", "amount"]).not.toContain(heard(language, utterance));
      expect(heard(language, utterance, question)).not.toBe("#yes");
    });
    fc.assert(property, { seed: 6, numRuns: 1000 });
  });

  it("gets a well-formed answer", () => {
    const noise = fc.oneof(
      fc.string({ unit: "binary", maxLength: 300 }),
      fc.stringMatching(/^[0-9€$ .,:%-]{0,20}$/),
    );
    const property = fc.property(noise, (utterance) => {
      const meaning = understand(language, utterance, { choices: question, acceptsAmount: true });
      if (meaning.intent === "amount") expect(Number.isSafeInteger(meaning.euros)).toBe(true);
      else expect([...COMMANDS, "choice", "ambiguous", "unknown"]).toContain(meaning.intent);
    });
    fc.assert(property, { seed: 6, numRuns: 1000 });
  });

  it("is ignored when it is as long as a conversation", () => {
    expect(heard(language, `${commandWord(language, "yes")} `.repeat(10_000))).toBe("unknown");
  });
});
