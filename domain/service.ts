import { z } from "zod";

/** What the app must know before anyone signs in. */
export const serviceInfoSchema = z.object({
  bankName: z.string(),
  bankPhone: z.string(),
  /** The bank is the sandbox and no money is real. */
  isSandbox: z.boolean(),
  /** The streets are invented. */
  isDemoTown: z.boolean(),
  signIn: z.object({
    authorizationEndpoint: z.string(),
    clientId: z.string(),
    scopes: z.array(z.string()),
  }),
});
export type ServiceInfo = z.infer<typeof serviceInfoSchema>;
