import { postponeOffer } from "./offers";
import { currentTrip } from "./trip";
import { useTrip, type ITripView } from "./tripStore";

const WALKED_ON_M = 40;

function hasWalkedOn({ guide: now }: ITripView, { guide: asked }: ITripView): boolean {
  // A bus covers the distance before the question is over.
  if (!now || !asked || now.status === "riding") return false;
  return Math.abs(asked.remainingM - now.remainingM) >= WALKED_ON_M;
}

/**
 * Keeps a "yes" or an "OK" that is meant for something else from cancelling. The question lapses
 * when the offer or the machine has spoken since, or the user has walked on without an answer.
 * Returns the function to call when the question closes.
 */
export function openCancelQuestion(onLapse: () => void): () => void {
  const trip = currentTrip();
  if (trip) postponeOffer(trip);
  const asked = useTrip.getState();
  const close = useTrip.subscribe((now) => {
    const hasNews = now.offer !== asked.offer || now.machine.prompt !== asked.machine.prompt;
    if (!hasNews && !hasWalkedOn(now, asked)) return;
    close();
    onLapse();
  });
  return close;
}
