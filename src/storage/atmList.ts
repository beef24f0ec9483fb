import { nearbyAtmSchema } from "@domain/atm";
import { z } from "zod";

import { storedValue } from "./storedValue";

const cachedAtmListSchema = z.object({
  fetchedAt: z.string(),
  centerLat: z.number(),
  centerLon: z.number(),
  /** The distances are those of step-free routes. */
  stepFree: z.boolean(),
  atms: z.array(nearbyAtmSchema),
});

export const storedAtmList = storedValue("atmList", cachedAtmListSchema);
