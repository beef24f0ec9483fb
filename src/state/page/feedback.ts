import { describeFailure } from "@state/failure";
import { announce, dropAnnouncements } from "@state/voice/announcer";
import type { IUtterance } from "@voice/announcement";
import type { IPhrase } from "@voice/phrase";
import { create } from "zustand";

interface IFeedback {
  /** Why the last action was refused. It stays until the next action or screen. */
  refusal: IPhrase | null;
  /** The action that is waiting for an answer. */
  busyActionId: string | null;
  /** Counts the requests for the screen to say its message again. */
  retellings: number;
}

const MESSAGE_TOPIC = "page.message";
const TITLE_TOPIC = "page.title";

export const useFeedback = create<IFeedback>(() => ({
  refusal: null,
  busyActionId: null,
  retellings: 0,
}));

interface IDelivery {
  sound?: IUtterance["sound"];
  /** Said by the app even when a screen reader is on. */
  inAppVoice?: boolean;
}

function say(topic: string, compose: () => IUtterance | null, inAppVoice = false): void {
  announce({
    topic,
    priority: "screen",
    channel: inAppVoice ? "trip" : "screen",
    repeatsIfCut: topic === MESSAGE_TOPIC,
    compose,
  });
}

export function sayTitle(title: () => IPhrase): void {
  say(TITLE_TOPIC, () => ({ phrase: title() }));
}

/** Replaces the screen's last message, but lets its title finish. */
export function sayMessage(message: () => IPhrase, { sound, inAppVoice }: IDelivery = {}): void {
  dropAnnouncements(({ topic }) => topic === MESSAGE_TOPIC);
  say(
    MESSAGE_TOPIC,
    () => {
      const phrase = message();
      return phrase.speech ? { phrase, sound } : null;
    },
    inAppVoice,
  );
}

export function retellPage(): void {
  useFeedback.setState(({ retellings }) => ({ retellings: retellings + 1 }));
}

export function refuse(refusal: IPhrase): void {
  useFeedback.setState({ refusal });
  sayMessage(() => refusal, { sound: "refused" });
}

/** Nothing that one screen had to say carries over to the next. */
export function clearPage(): void {
  useFeedback.setState({ refusal: null, busyActionId: null });
  dropAnnouncements(({ topic }) => topic.startsWith("page."));
}

/** Runs an action unless it is already running, and tells the user if it fails. */
export async function perform(id: string, run: () => unknown): Promise<void> {
  if (useFeedback.getState().busyActionId === id) return;
  useFeedback.setState({ refusal: null });
  try {
    const outcome = run();
    if (!(outcome instanceof Promise)) return;
    useFeedback.setState({ busyActionId: id });
    await outcome;
  } catch (error) {
    refuse(describeFailure(error));
  }
  if (useFeedback.getState().busyActionId === id) useFeedback.setState({ busyActionId: null });
}
