import { isUtf8 } from "node:buffer";

import { legacyHookDecode } from "@exodus/bytes/encoding.js";

/** UTF-8, UTF-16 with its mark, or the Windows-1252 that Excel writes in Spain. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252");
}

/** Lower case and without accents, for comparing. */
export function fold(text: string): string {
  return text.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase();
}

/** Words of printable Latin-1, which nearly every name is. */
const ALREADY_TIDY = /^[!-~À-ÿ]+(?: [!-~À-ÿ]+)*$/;

/** One line with single spaces, and nothing invisible that could upset a voice or a terminal. */
export function tidy(text: string): string {
  if (ALREADY_TIDY.test(text)) return text;
  return text
    .normalize("NFC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/** "1 stop" or "1,200 stops". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? one : many}`;
}

const MAX_QUOTED_LENGTH = 60;

/** A value from a file, fit to be shown in a message. */
export function quoted(value: string): string {
  const line = tidy(value);
  return `"${line.length > MAX_QUOTED_LENGTH ? `${line.slice(0, MAX_QUOTED_LENGTH)}…` : line}"`;
}
