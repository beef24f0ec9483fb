import type { Reservation } from "@domain/reservation";
import type { Route } from "@domain/route";

import type { IClock } from "./clock";

const ONE_RESERVATION = /^(POST \/reservations(\/.+)?|GET \/reservations\/[^/]+)$/;

/** What the app has been told, and whether it can ask. */
export interface ITraffic {
  isOffline: boolean;
  reservation: Reservation | null;
  /** The latest of each travel mode. */
  routes: Route[];
}

async function note(traffic: ITraffic, method: string, answer: Response): Promise<void> {
  const call = `${method} ${new URL(answer.url).pathname}`;
  if (call === "POST /routes") {
    const route: Route = await answer.clone().json();
    traffic.routes = [route, ...traffic.routes.filter(({ mode }) => mode !== route.mode)];
  } else if (ONE_RESERVATION.test(call)) {
    traffic.reservation = await answer.clone().json();
  }
}

/** Keeps `traffic` up to date, and returns the switch for airplane mode. */
export function installNetwork(clock: IClock, traffic: ITraffic): (isOffline: boolean) => void {
  const realFetch = fetch.bind(window);

  async function watchedFetch(request: Request): Promise<Response> {
    if (traffic.isOffline) throw new TypeError("Failed to fetch");
    const answer = await realFetch(request);
    if (answer.ok) await note(traffic, request.method, answer);
    return answer;
  }

  // A fast clock would run out the app's timeouts while the server is still answering.
  window.fetch = (input, init) => clock.atRealSpeed(watchedFetch(new Request(input, init)));
  Object.defineProperty(navigator, "onLine", { get: () => !traffic.isOffline });

  return (isOffline) => {
    traffic.isOffline = isOffline;
    window.dispatchEvent(new Event(isOffline ? "offline" : "online"));
  };
}
