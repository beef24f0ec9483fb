import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const SWIPE_START = 20;
const SWIPE_LENGTH = 48;

interface ISwipeAreaProps {
  onSwipe(by: 1 | -1): void;
  onDoubleTap(): void;
  children: ReactNode;
}

/** A screen reader takes these gestures for itself, so it skips this area and uses the rows. */
export default function SwipeArea({
  onSwipe,
  onDoubleTap,
  children,
}: ISwipeAreaProps): ReactElement {
  const swipe = Gesture.Pan()
    .withTestId("swipe")
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START, SWIPE_START])
    .failOffsetY([-SWIPE_START, SWIPE_START])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_LENGTH) onSwipe(translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .withTestId("doubleTap")
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(SWIPE_LENGTH)
    .onStart(onDoubleTap);
  return (
    <GestureDetector gesture={Gesture.Race(swipe, doubleTap)} touchAction="pan-y">
      <View aria-hidden collapsable={false} testID="currentAtm">
        {children}
      </View>
    </GestureDetector>
  );
}
