import { z } from "zod";

export const LANGUAGES = ["es", "ca", "eu", "gl", "en"] as const;
export const INTERACTION_MODES = ["voice", "haptic", "both"] as const;
export const HAPTIC_STRENGTHS = ["low", "medium", "high"] as const;
export const DISTANCE_UNITS = ["steps", "metres"] as const;
export const SPEECH_RATE_RANGE = { min: 0.5, max: 2 } as const;
export const STEP_LENGTH_RANGE_M = { min: 0.4, max: 1.2 } as const;

export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
export type HapticStrength = (typeof HAPTIC_STRENGTHS)[number];

export const preferencesSchema = z.object({
  language: languageSchema,
  interactionMode: z.enum(INTERACTION_MODES),
  speechRate: z.number().min(SPEECH_RATE_RANGE.min).max(SPEECH_RATE_RANGE.max),
  hapticStrength: z.enum(HAPTIC_STRENGTHS),
  stepLengthM: z.number().min(STEP_LENGTH_RANGE_M.min).max(STEP_LENGTH_RANGE_M.max),
  stepFree: z.boolean(),
  distanceUnit: z.enum(DISTANCE_UNITS),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  language: "es",
  interactionMode: "both",
  speechRate: 1,
  hapticStrength: "medium",
  stepLengthM: 0.7,
  stepFree: false,
  distanceUnit: "steps",
};

export const userSchema = preferencesSchema.extend({
  id: z.string(),
  bankCustomerId: z.string(),
  /** The given name from the bank, said aloud to confirm whose account opened. */
  name: z.string().nullable(),
  /** False until `PATCH /me`: the preferences are then only defaults, and the phone's own win. */
  hasSavedPreferences: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const signInRequestSchema = z.object({
  code: z.string().min(1).max(2048),
  codeVerifier: z.string().max(128).optional(),
  redirectUri: z.string().max(512).optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
