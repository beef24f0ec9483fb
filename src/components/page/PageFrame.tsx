import ActionList from "@components/ActionList";
import Banner from "@components/Banner";
import { perform, useFeedback } from "@state/page/feedback";
import { Column } from "@styles/primitives";
import { usePalette } from "@styles/themes";
import { MAX_PAGE_WIDTH, SPACE } from "@styles/tokens";
import {
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from "react";
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import Dock from "./Dock";
import Held from "./Held";
import { offered, type IScript } from "./script";
import { standingActions } from "./standingActions";
import TopBar from "./TopBar";
import { useCommands } from "./useCommands";
import { useNarration } from "./useNarration";

export interface IPageFrameProps {
  script: IScript;
  /** Only the screen in front speaks and listens. */
  isActive: boolean;
  /** The content is a long list that scrolls by itself. */
  hasOwnScrolling?: boolean;
  children?: ReactNode;
}

/** The frame of every screen. It turns a script into buttons, speech and voice commands. */
export default function PageFrame({
  script,
  isActive,
  hasOwnScrolling = false,
  children,
}: IPageFrameProps): ReactElement {
  const palette = usePalette();
  const refusal = useFeedback((feedback) => (isActive ? feedback.refusal : null));
  const scroller = useRef<ScrollView>(null);
  const latest = useRef(script);
  useLayoutEffect(() => {
    latest.current = script;
  });
  useNarration(latest, script.stage, isActive);
  useCommands(latest, script, isActive);
  // Drawing is the slow part of opening a screen, so all but the title waits until speech has begun.
  const hasSpoken = useDeferredValue(isActive, false);
  const isHeld = !isActive || !hasSpoken;

  useEffect(() => {
    if (refusal) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [refusal]);

  const standing = standingActions(script);
  const others = offered(script.others);
  // A keyboard can scroll only what it can focus.
  const needsOwnFocus = Platform.OS === "web" && !script.onBack && others.length === 0;
  const body = (
    <Column flexGrow={1} gap="$medium" padding="$medium">
      <TopBar
        title={script.title}
        back={script.onBack ? standing.back : undefined}
        isActive={isActive}
      />
      <Held isHeld={isHeld}>
        {refusal && <Banner message={refusal} tone="danger" />}
        {children}
        {others.length > 0 && <ActionList actions={others} />}
      </Held>
    </Column>
  );

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: palette.ground }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          role="main"
          aria-busy={script.isWaiting || !hasSpoken}
          style={styles.page}
          onAccessibilityEscape={() => void perform(standing.back.id, standing.back.run)}
        >
          <ScrollView
            ref={scroller}
            tabIndex={needsOwnFocus ? 0 : undefined}
            scrollEnabled={!hasOwnScrolling}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={hasOwnScrolling ? styles.fill : styles.grow}
          >
            {body}
          </ScrollView>
          <Held isHeld={isHeld}>
            <Dock script={script} standing={standing} />
          </Held>
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  page: { flex: 1, width: "100%", maxWidth: MAX_PAGE_WIDTH, alignSelf: "center", gap: SPACE.tight },
});
