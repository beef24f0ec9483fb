import Prose from "@components/Prose";
import RoundButton from "@components/RoundButton";
import { useSettings } from "@state/settings";
import { focusElement } from "@state/voice/assistive";
import { useIsLargeText } from "@styles/largeText";
import { Row } from "@styles/primitives";
import { FADE_MS, MIN_TARGET } from "@styles/tokens";
import type { IPhrase } from "@voice/phrase";
import { useEffect, useRef, type ReactElement } from "react";
import { Platform, View } from "react-native";

import type { IAction } from "./script";

// A phone's screen reader loses a focus that is set during the fade.
const FOCUS_DELAY_MS = Platform.OS === "web" ? 0 : FADE_MS + 50;

interface ITopBarProps {
  title: IPhrase;
  back?: IAction;
  isActive: boolean;
}

export default function TopBar({ title, back, isActive }: ITopBarProps): ReactElement {
  const language = useSettings((settings) => settings.language);
  const isLargeText = useIsLargeText();
  const heading = useRef<View>(null);

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => focusElement(heading.current), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isActive]);

  return (
    <Row
      gap="$medium"
      minHeight={MIN_TARGET}
      paddingHorizontal={back ? 0 : "$small"}
      flexWrap={isLargeText ? "wrap" : "nowrap"}
    >
      {back && <RoundButton action={back} fill="panel" />}
      <View
        ref={heading}
        accessible
        role="heading"
        aria-label={title.speech}
        accessibilityLanguage={language}
        {...(Platform.OS === "web" && { tabIndex: -1, "aria-level": 1 })}
        style={{ flexShrink: 1, maxWidth: "100%", outlineWidth: 0, outlineStyle: "solid" }}
      >
        <Prose variant="title">{title.text}</Prose>
      </View>
    </Row>
  );
}
