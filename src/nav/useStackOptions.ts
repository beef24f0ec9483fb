import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useAssistive } from "@state/voice/assistive";
import { FADE_MS } from "@styles/tokens";

export function useStackOptions(): NativeStackNavigationOptions {
  const prefersReducedMotion = useAssistive((assistive) => assistive.prefersReducedMotion);
  return {
    headerShown: false,
    // Each screen decides what "back" means, and a swipe belongs to the nearby list.
    gestureEnabled: false,
    animation: prefersReducedMotion ? "none" : "fade",
    animationDuration: FADE_MS,
  };
}
