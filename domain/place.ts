import { z } from "zod";

import { positionSchema } from "./geometry";

export const placeSchema = positionSchema.extend({
  /** A street with its number, a street, or a named place. */
  name: z.string(),
  /** The town or district, to tell namesakes apart; empty when the map does not say. */
  locality: z.string(),
});
export type Place = z.infer<typeof placeSchema>;
