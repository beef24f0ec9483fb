import { signInRequestSchema } from "@domain/user";

const SHORTCUT = /^(?:atmfinder:\/\/\/?|https?:\/\/[^/?#]+\/(?:app\/)?)shortcut\/?\?([^#]*)/;

/** The one-time code in the banking app's link, or null for any other link. */
export function shortcutCode(url: string): string | null {
  const query = SHORTCUT.exec(url)?.[1];
  const code = new URLSearchParams(query).get("code");
  return signInRequestSchema.safeParse({ code }).data?.code ?? null;
}
