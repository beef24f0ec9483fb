import { HAPTIC_PATTERNS, type THapticPattern } from "@voice/announcement";
import { pulseCount } from "@voice/queue/pulses";

import type { TPhoneEvent } from "../standIn/standInTypes";
import { byId } from "./page";

const MAX_LINES = 300;
const MS_PER_PX = 16;
/** A reader who has scrolled further up than this is left there. */
const FOLLOW_WITHIN_PX = 60;

const MEANINGS: Record<THapticPattern, string> = {
  straight: "straight on",
  left: "left",
  right: "right",
  kerb: "stop, kerb",
  offRoute: "off the route",
  arrival: "arrived",
  atmStep: "next step",
};

function vibrationContent(timings: number[]): (Node | string)[] {
  const bars = timings.flatMap((ms, index) => {
    if (index % 2 === 1) return [];
    const bar = Object.assign(document.createElement("span"), { className: "pulse" });
    bar.style.width = `${ms / MS_PER_PX}px`;
    if (index > 0) bar.style.marginLeft = `${timings[index - 1] / MS_PER_PX / 2}px`;
    return bar;
  });
  const pattern = HAPTIC_PATTERNS.find((name) => pulseCount(name) === bars.length);
  const count = bars.length === 1 ? "1 pulse" : `${bars.length} pulses`;
  return [...bars, pattern ? `${count}: ${MEANINGS[pattern]}` : count];
}

function lineFor(event: TPhoneEvent): HTMLElement {
  const line = Object.assign(document.createElement("li"), { className: event.kind });
  if (event.kind === "vibration") line.append(...vibrationContent(event.pattern));
  else if (event.kind === "heard") line.append(`You: ${event.text}`);
  else Object.assign(line, { textContent: event.text, lang: event.lang });
  return line;
}

export function addToTranscript(event: TPhoneEvent): void {
  const [box, list] = [byId("transcript-box"), byId("transcript")];
  const isFollowing = box.scrollHeight - box.scrollTop - box.clientHeight < FOLLOW_WITHIN_PX;
  list.append(lineFor(event));
  if (list.childElementCount > MAX_LINES) list.firstElementChild?.remove();
  if (isFollowing) box.scrollTop = box.scrollHeight;
}
