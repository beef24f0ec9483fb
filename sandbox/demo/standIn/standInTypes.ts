import type { Position } from "@domain/geometry";
import type { Reservation } from "@domain/reservation";
import type { Route } from "@domain/route";

/** With `willGrant` and `willDeny`, the user has not been asked yet. */
export type TPermission = "granted" | "denied" | "willGrant" | "willDeny";

export interface IStandInOptions {
  location: TPermission;
  microphone: TPermission;
  /** The language tags of the installed voices. */
  voices: string[];
  /** False as in Firefox. */
  canRecogniseSpeech: boolean;
  /** How much faster than real time the page's clock runs. */
  clockSpeed: number;
  /** Keeps the browser's own voices out of it. */
  isMuted: boolean;
}

export type TPhoneOutput =
  | { kind: "speech"; text: string; lang: string; rate: number }
  | { kind: "vibration"; pattern: number[] }
  | { kind: "heard"; text: string };

/** `atMs` is on the page's clock. */
export type TPhoneEvent = TPhoneOutput & { atMs: number };

export type TActivity = "standing" | "walking" | "straying" | "atStop" | "riding" | "arrived";

export interface IStandInState {
  position: Position;
  activity: TActivity;
  /** The user is at the boarding stop or on the bus. */
  isBusNext: boolean;
  /** The route that the app follows. */
  route: Route | null;
  /** The last one that the server sent to the app. */
  reservation: Reservation | null;
  isOffline: boolean;
  isSpeaking: boolean;
  isListening: boolean;
}

export interface IJourneyOptions {
  metres?: number;
  /** The speed of the page's clock meanwhile. The app still sees an ordinary pace. */
  speed?: number;
}

/** The controls of the simulated phone. A journey resolves when the user comes to rest. */
export interface IStandIn {
  state(): IStandInState;
  walk(options?: IJourneyOptions): Promise<void>;
  ride(options?: IJourneyOptions): Promise<void>;
  stray(options?: IJourneyOptions): Promise<void>;
  stop(): void;
  jumpOffRoute(metres: number): void;
  moveTo(position: Position): void;
  /** Said as soon as the app listens. */
  say(text: string): Promise<void>;
  /** Presses the talk button first, unless the app is listening. False if there is no button. */
  interrupt(text: string): boolean;
  /** Drops words that the app has not listened to. False if there were none. */
  takeBack(): boolean;
  setOffline(isOffline: boolean): void;
  setClockSpeed(speed: number): void;
  skipTime(ms: number): void;
}

declare global {
  interface Window {
    standIn: IStandIn;
    /** Set before the page loads, to change the defaults. */
    standInOptions?: Partial<IStandInOptions>;
    /** Set on the top window by whoever wants the transcript. */
    onPhoneEvent?(event: TPhoneEvent): void;
  }
}
