import type { Language } from "@domain/user";
import type { IUtterance, TPriority } from "@voice/announcement";
import type { IPhrase } from "@voice/phrase";

import { useSettings } from "../settings";
import { announce, dropAnnouncements } from "../voice/announcer";

type TTopic = `${"trip" | "machine"}.${string}`;

export function currentLanguage(): Language {
  return useSettings.getState().language;
}

type TSignal = Omit<IUtterance, "phrase">;

function enqueue(
  topic: TTopic,
  priority: TPriority,
  message: () => IPhrase | null,
  signal?: TSignal,
): void {
  announce({
    topic,
    priority,
    channel: "trip",
    repeatsIfCut: true,
    compose() {
      const phrase = message();
      return phrase && { ...signal, phrase };
    },
  });
}

/** Heard with the screen locked, and said again if cut short. A null message is dropped unsaid. */
export function say(topic: TTopic, message: () => IPhrase | null, signal?: TSignal): void {
  enqueue(topic, "instruction", message, signal);
}

/** Gives way to a direction or an ATM step and starts again after it, so that no kerb is called late. */
export function sayAside(topic: TTopic, message: () => IPhrase | null, signal?: TSignal): void {
  enqueue(topic, "screen", message, signal);
}

/** Drops what is waiting or being said on topics that start with any of these. */
export function unsay(...prefixes: string[]): void {
  dropAnnouncements(({ topic }) => prefixes.some((prefix) => topic.startsWith(prefix)));
}
