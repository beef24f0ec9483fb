import type { Atm, AtmStatus } from "@domain/atm";
import type { AtmStep } from "@domain/atmEvent";
import type { MapTile } from "@domain/mapTile";
import type { ServiceInfo } from "@domain/service";

export interface ICustomerOptions {
  name?: string;
  availableTodayCents?: number;
}

export interface IMachineDisplay {
  screen: string;
  step: AtmStep | null;
  dispensed: boolean;
}

export interface ISandboxClient {
  service(): Promise<ServiceInfo>;
  tile(x: number, y: number): Promise<MapTile>;
  atms(): Promise<Atm[]>;
  holds(): Promise<{ reservationId: string; amountCents: number }[]>;
  /** The link that the banking app would open, for a new customer. */
  shortcutLink(customer?: ICustomerOptions): Promise<string>;
  setAtmStatus(id: string, status: AtmStatus): Promise<void>;
  /** Moves the server's and the bank's clock. */
  setClock(now: Date): Promise<void>;
  workMachine(reservationId: string, action: string, atmId?: string): Promise<IMachineDisplay>;
}

/** The sandbox's controls, for the demo page and the browser tests. */
export function createSandboxClient(origin: string): ISandboxClient {
  async function call<T>(method: string, path: string, body?: object): Promise<T> {
    const answer = await fetch(origin + path, {
      method,
      headers: body && { "content-type": "application/json" },
      body: JSON.stringify(body),
    });
    const content = answer.status === 204 ? undefined : await answer.json();
    if (!answer.ok) throw new Error(content.message);
    return content;
  }

  return {
    service: () => call("GET", "/service"),
    tile: (x, y) => call("GET", `/tiles/${x}/${y}`),
    atms: () => call("GET", "/sandbox/atms"),
    holds: () => call("GET", "/sandbox/holds"),
    async shortcutLink(customer = {}) {
      const { code } = await call<{ code: string }>("POST", "/sandbox/customers", customer);
      return `${origin}/app/shortcut?${new URLSearchParams({ code })}`;
    },
    setAtmStatus: (id, status) =>
      call("PUT", `/sandbox/atms/${encodeURIComponent(id)}`, { status }),
    setClock: (now) => call("PUT", "/sandbox/clock", { now }),
    workMachine: (reservationId, action, atmId) =>
      call("POST", "/sandbox/machine", { reservationId, action, atmId }),
  };
}
