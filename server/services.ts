import { Sessions } from "./accounts/sessions";
import { Users } from "./accounts/users";
import { AtmDirectory } from "./atms/atmDirectory";
import { BankClient } from "./bank/bankClient";
import { BankSignIn } from "./bank/bankSignIn";
import type { TClock } from "./clock";
import type { IDatabase } from "./db/database";
import type { TFailureLog } from "./log";
import type { IRegion } from "./region/region";
import { HoldKeeper } from "./reservations/holdKeeper";
import { ReservationStore } from "./reservations/reservationStore";
import type { TBankSettings, TCommonSettings } from "./settings";

/** What a server is made from. */
export interface IServerParts {
  settings: TCommonSettings & TBankSettings;
  isSandbox: boolean;
  database: IDatabase;
  region: IRegion;
  clock: TClock;
  /** Carries the calls to the bank's API. */
  fetch: typeof fetch;
}

export interface IServices extends IServerParts {
  logFailure: TFailureLog;
  bank: BankClient;
  bankSignIn: BankSignIn;
  users: Users;
  sessions: Sessions;
  atms: AtmDirectory;
  reservations: ReservationStore;
  holds: HoldKeeper;
}

export function createServices(parts: IServerParts, logFailure: TFailureLog): IServices {
  const { settings, database, region, clock } = parts;
  const bank = new BankClient(settings, parts.fetch);
  const atms = new AtmDirectory(database.drizzle, region);
  const reservations = new ReservationStore(database);
  return {
    ...parts,
    logFailure,
    bank,
    bankSignIn: new BankSignIn(settings),
    users: new Users(database.drizzle),
    sessions: new Sessions(database, clock),
    atms,
    reservations,
    holds: new HoldKeeper(reservations, bank, atms, clock, logFailure),
  };
}
