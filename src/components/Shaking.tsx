import { useFeedback } from "@state/page/feedback";
import { useAssistive } from "@state/voice/assistive";
import { useEffect, type ReactElement, type ReactNode } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const SWINGS = [-10, 10, -6, 6, 0];
const SWING_MS = 55;

interface IShakingProps {
  children: ReactNode;
}

/** Shakes its content each time that something is refused. */
export default function Shaking({ children }: IShakingProps): ReactElement {
  const refusal = useFeedback((feedback) => feedback.refusal);
  const prefersReducedMotion = useAssistive((assistive) => assistive.prefersReducedMotion);
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!refusal || prefersReducedMotion) return;
    offset.set(withSequence(...SWINGS.map((swing) => withTiming(swing, { duration: SWING_MS }))));
  }, [offset, prefersReducedMotion, refusal]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
