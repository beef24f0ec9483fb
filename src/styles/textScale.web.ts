const BROWSER_DEFAULT_PX = 16;

// react-native-web always reports a scale of 1, so the browser's own text size is read instead.
const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;

export function useTextScale(): number {
  return textScale;
}
