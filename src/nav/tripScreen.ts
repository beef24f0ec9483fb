import { useTrip } from "@state/trip/tripStore";

const SCREEN_OF_PHASE = {
  none: null,
  reserved: "RouteChoice",
  guiding: "Guidance",
  atAtm: "AtAtm",
  ended: "Summary",
} as const;

type TTripScreen = (typeof SCREEN_OF_PHASE)[keyof typeof SCREEN_OF_PHASE] | "OtherAtmOffer";

/** The screen that shows the trip as it stands, if there is a trip. */
export function useTripScreen(): TTripScreen {
  return useTrip(({ phase, offer }) => (offer ? "OtherAtmOffer" : SCREEN_OF_PHASE[phase]));
}
