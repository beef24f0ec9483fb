import { useTrip } from "@state/trip/tripStore";

/** Leaving the account now would leave a reservation behind. */
export function useHasOpenTrip(): boolean {
  return useTrip(({ phase }) => phase !== "none" && phase !== "ended");
}
