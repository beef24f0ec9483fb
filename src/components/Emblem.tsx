import { EMBLEM } from "@styles/emblemShapes";
import { useIsLargeText } from "@styles/largeText";
import { usePalette } from "@styles/themes";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";

interface IEmblemProps {
  size: number;
}

export default function Emblem({ size }: IEmblemProps): ReactElement | null {
  const { accent, onAccent } = usePalette();
  if (useIsLargeText()) return null;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={accent} />
        <Path d={EMBLEM.pin} fill={onAccent} />
        <G fill="none" strokeLinecap="round">
          <Path d={EMBLEM.euro} stroke={accent} strokeWidth={EMBLEM.euroWidth} />
          <Path d={EMBLEM.waves} stroke={onAccent} strokeWidth={EMBLEM.waveWidth} />
        </G>
      </Svg>
    </View>
  );
}
