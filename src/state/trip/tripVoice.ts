import type { Language } from "@domain/user";
import type { IUtterance } from "@voice/announcement";
import type { IPhrase } from "@voice/phrase";

import { useSettings } from "../settings";
import { announce, dropAnnouncements } from "../voice/announcer";

type TTopic = `${"trip" | "machine"}.${string}`;

export function currentLanguage(): Language {
  return useSettings.getState().language;
}

/** Heard with the screen locked, and said again if cut short. A null message is dropped unsaid. */
export function say(
  topic: TTopic,
  message: () => IPhrase | null,
  signal: Omit<IUtterance, "phrase"> = {},
): void {
  announce({
    topic,
    priority: "instruction",
    channel: "trip",
    repeatsIfCut: true,
    compose() {
      const phrase = message();
      return phrase && { ...signal, phrase };
    },
  });
}

/** Drops what is waiting or being said on topics that start with any of these. */
export function unsay(...prefixes: string[]): void {
  dropAnnouncements(({ topic }) => prefixes.some((prefix) => topic.startsWith(prefix)));
}
