import { fire, override, report } from "./browser";
import type { IClock } from "./clock";
import { ask, type TPermissions } from "./permissions";

const SILENCE_LIMIT_MS = 6000;
const SPEAKING_TIME_MS = 600;

interface IMicrophone {
  isListening(): boolean;
  /** Resolves once the app has heard it. Replaces anything that is still waiting to be said. */
  say(text: string): Promise<void>;
  /** Drops what is still waiting to be said. False if nothing was. */
  takeBack(): boolean;
}

export function installRecognition(
  clock: IClock,
  permissions: TPermissions,
  isAvailable: boolean,
): IMicrophone {
  let listener: EventTarget | null = null;
  let waiting: { text: string; onHeard(): void } | null = null;
  let timer: number | undefined;

  function close(error?: string): void {
    const closed = listener;
    listener = null;
    clock.cancel(timer);
    if (!closed) return;
    clock.after(0, () => {
      if (error) fire(closed, "error", { error, message: error });
      fire(closed, "end");
    });
  }

  function deliver(): void {
    const [recogniser, said] = [listener, waiting];
    if (!recogniser || !said) return;
    waiting = null;
    close();
    report({ kind: "heard", text: said.text });
    const result = Object.assign([{ transcript: said.text, confidence: 0.9 }], { isFinal: true });
    fire(recogniser, "result", { resultIndex: 0, results: [result] });
    said.onHeard();
  }

  function listen(): void {
    clock.cancel(timer);
    timer = waiting
      ? clock.after(SPEAKING_TIME_MS, deliver)
      : clock.after(SILENCE_LIMIT_MS, () => close("no-speech"));
  }

  function open(recogniser: EventTarget): void {
    close("aborted");
    listener = recogniser;
    if (!ask(permissions, "microphone")) return close("not-allowed");
    clock.after(0, () => ["start", "audiostart"].forEach((type) => fire(recogniser, type)));
    listen();
  }

  class Recogniser extends EventTarget {
    start(): void {
      open(this);
    }
    stop(): void {
      if (listener === this) close();
    }
    abort(): void {
      if (listener === this) close("aborted");
    }
  }

  for (const name of ["SpeechRecognition", "webkitSpeechRecognition"])
    override(window, name, isAvailable ? Recogniser : undefined);
  return {
    isListening: () => listener !== null,
    takeBack() {
      if (!waiting || listener) return false;
      waiting = null;
      return true;
    },
    say: (text) =>
      new Promise((onHeard) => {
        waiting = { text, onHeard };
        if (listener) listen();
      }),
  };
}
