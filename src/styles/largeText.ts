import { useTextScale } from "./textScale";

const LARGE_TEXT_SCALE = 1.3;

/** With large text, what stands side by side is stacked and ornaments give up their room. */
export function useIsLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}
