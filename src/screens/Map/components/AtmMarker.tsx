import { usePalette } from "@styles/themes";
import { FONTS } from "@styles/tokens";
import type { ReactElement } from "react";
import { Circle, Path, Text } from "react-native-svg";

import { MARKER_RADIUS } from "../markerPlaces";

interface IAtmMarkerProps {
  /** Its place in the list, from 1. */
  place: number;
  isAvailable: boolean;
}

/** The cross lies behind the number, so that status rests on shape and the number stays legible. */
export default function AtmMarker({ place, isAvailable }: IAtmMarkerProps): ReactElement {
  const { accent, danger, onAccent, panel } = usePalette();
  return (
    <>
      {!isAvailable && <Path d="M-22 22L22-22M-22-22L22 22" stroke={danger} strokeWidth={6} />}
      <Circle
        r={MARKER_RADIUS}
        fill={isAvailable ? accent : danger}
        stroke={panel}
        strokeWidth={2}
      />
      <Text y={7} fontSize={20} fontFamily={FONTS.bold} textAnchor="middle" fill={onAccent}>
        {place}
      </Text>
    </>
  );
}
