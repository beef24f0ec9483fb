/** Stands for any punctuation that marks a pause. */
export const PAUSE = ",";

const TOKEN = /\d+(?:[.,:/]\d+)*|[a-z]+|\S/g;

/**
 * Words, figures and signs, without the differences that recognisers make at random: case,
 * accents, hyphens, apostrophes and the Catalan l·l.
 */
export function tokenise(text: string): string[] {
  const plain = text
    .toLowerCase()
    .replace(/ŀ|l[·.•‧](?=l)/g, "l")
    .normalize("NFD")
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200f\ufeff]/g, "")
    .replace(/['’‘`´ʼ](?=(?:t|s|m|d|ll|re|ve)\b)/g, "")
    .replace(/['’‘`´ʼ"“”«»()¿¡]/g, " ")
    .replace(/[‐‑‒–—−]/g, "-")
    // "20,-" is a price with no cents.
    .replace(/(\d)[.,]-(?! ?\d)/g, "$1")
    .replace(/([a-z])-|-(?=[a-z])/g, "$1 ")
    .replace(/-(?! ?[\d€])|[;!?…]|[.:](?!\d)/g, PAUSE)
    // "2 500" and "10 000" are one figure, but "50 100" is two.
    .replace(/(^|[^\d.,])(\d)\s(?=\d{3}(?!\d))/g, "$1$2")
    .replace(/(\d)\s(?=000(?!\d))/g, "$1");
  return plain.match(TOKEN) ?? [];
}

export function wordsOf(text: string): string[] {
  return tokenise(text).filter((token) => token !== PAUSE);
}
