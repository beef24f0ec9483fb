import { InputError } from "@domain/inputError";
import { z } from "zod";

const LOOPBACK_URL = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/;

const text = z.string("is not set");
const secret = text.min(32, "must be at least 32 characters long");
const bankUrl = text.refine(
  (url) => URL.canParse(url) && (url.startsWith("https://") || LOOPBACK_URL.test(url)),
  "must be an https address",
);

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
// A range of every address would let any caller choose the address that it is counted under.
const proxyList = text.refine(
  (list) =>
    list
      .split(",")
      .map((entry) => entry.trim())
      .every((entry) => addressOrRange.safeParse(entry).success && !entry.endsWith("/0")),
  "must be IP addresses or CIDR ranges narrower than /0, separated by commas",
);

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
}

/** What the production server and the sandbox both read. */
export const commonSettingsSchema = z.object({
  HOST: text.default("127.0.0.1"),
  PORT: wholeNumber(0, 65_535).default(8080),
  DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, "must start with postgres://").optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(300),
  TRUSTED_PROXIES: proxyList.optional(),
  LOG_LEVEL: z.enum(["info", "error", "silent"], "must be info, error or silent").default("info"),
});
export type TCommonSettings = z.infer<typeof commonSettingsSchema>;

const bankSettingsSchema = z.object({
  BANK_NAME: text,
  BANK_PHONE: text.regex(/^\+?\d[\d -]{2,20}$/, "must be a phone number, such as +34 900 000 000"),
  BANK_API_URL: bankUrl,
  BANK_API_KEY: secret,
  BANK_WEBHOOK_SECRET: secret,
  OIDC_ISSUER: bankUrl,
  OIDC_CLIENT_ID: text,
  OIDC_CLIENT_SECRET: text,
});
export type TBankSettings = z.infer<typeof bankSettingsSchema>;

export const productionSettingsSchema = commonSettingsSchema.extend({
  ...bankSettingsSchema.shape,
  REGION_DIR: text,
  DATA_DIR: text.default(".data/server"),
});
export type TProductionSettings = z.infer<typeof productionSettingsSchema>;

/** Names every faulty setting at once, and never its value. An empty one counts as not set. */
export function readSettings<TSettings>(
  schema: z.ZodType<TSettings>,
  environment: Record<string, string | undefined> = process.env,
): TSettings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const faults = error.issues.map(({ path, message }) => `  ${path.join(".")} ${message}`);
  throw new InputError(["The server cannot start with these settings:", ...faults].join("\n"));
}
