// Runs in the app's page before the app, and stands in for the phone at the browser's own APIs.
// The app holds none of this, so a production build cannot be fed simulated positions.
import type { Position } from "@domain/geometry";

import { override, report } from "./browser";
import { installGeolocation } from "./geolocation";
import { followedRoute, recall, remember, type IMemory } from "./memory";
import { installNetwork } from "./network";
import { installPageClock } from "./pageClock";
import { installPermissions } from "./permissions";
import { installRecognition } from "./recognition";
import { installSpeech } from "./speech";
import type { IJourneyOptions, IStandInOptions } from "./standInTypes";
import { Walker, type TJourney } from "./walker";

const options: IStandInOptions = {
  location: "willGrant",
  microphone: "willGrant",
  voices: ["es-ES", "ca-ES", "eu-ES", "gl-ES", "en-GB"],
  canRecogniseSpeech: true,
  clockSpeed: 1,
  isMuted: false,
  ...window.standInOptions,
};
const { lat, lon } = document.currentScript!.dataset;
const start: Position = { lat: Number(lat), lon: Number(lon) };
const memory: IMemory = recall(start) ?? {
  position: start,
  clockAheadMs: 0,
  permissions: { geolocation: options.location, microphone: options.microphone },
  traffic: { isOffline: false, reservation: null, routes: [] },
};
const { permissions, traffic } = memory;

const clock = installPageClock(memory.clockAheadMs);
const walker = new Walker(memory.position);
const sendFix = installGeolocation(clock, permissions, () => walker.here);
const isSpeaking = installSpeech(clock, options);
const microphone = installRecognition(clock, permissions, options.canRecogniseSpeech);
const setOffline = installNetwork(clock, traffic);
installPermissions(permissions);

override(navigator, "vibrate", (timings: VibratePattern) => {
  const pattern = [timings].flat();
  if (pattern.some((ms) => ms > 0)) report({ kind: "vibration", pattern });
  return true;
});

let journeySpeed = 1;
function adjustClock(): void {
  clock.setSpeed(Math.max(options.clockSpeed, walker.isMoving() ? journeySpeed : 1));
}

function walkerOnRoute(): Walker {
  walker.follow(followedRoute(traffic));
  return walker;
}

async function travel(journey: TJourney, { metres, speed }: IJourneyOptions = {}): Promise<void> {
  const atRest = walkerOnRoute().go(journey, metres);
  journeySpeed = speed ?? 1;
  adjustClock();
  await atRest;
  adjustClock();
}

adjustClock();
clock.every(1000, () => {
  walkerOnRoute().passOneSecond();
  sendFix();
});
addEventListener("pagehide", () =>
  remember(start, { ...memory, position: walker.here, clockAheadMs: clock.aheadMs() }),
);

window.standIn = {
  state: () => ({
    route: walkerOnRoute().route,
    position: { lat: walker.here.lat, lon: walker.here.lon },
    activity: walker.activity,
    isBusNext: walker.isBusNext(),
    reservation: traffic.reservation,
    isOffline: traffic.isOffline,
    isSpeaking: isSpeaking(),
    isListening: microphone.isListening(),
  }),
  walk: (journeyOptions) => travel("walking", journeyOptions),
  ride: (journeyOptions) => travel("riding", journeyOptions),
  stray: (journeyOptions) => travel("straying", journeyOptions),
  stop: () => walker.rest(),
  jumpOffRoute: (metres) => walkerOnRoute().jumpOffRoute(metres),
  moveTo: (position) => walker.moveTo(position),
  say: microphone.say,
  takeBack: microphone.takeBack,
  interrupt(text) {
    const buttons = [...document.querySelectorAll<HTMLElement>("[data-testid=talk]")];
    // Screens lower in the stack stay in the page, hidden.
    const talk = buttons.find((button) => button.offsetParent !== null);
    if (!talk) return false;
    if (!microphone.isListening()) talk.click();
    void microphone.say(text);
    return true;
  },
  setOffline,
  setClockSpeed(speed) {
    options.clockSpeed = speed;
    adjustClock();
  },
  skipTime: clock.skip,
};
