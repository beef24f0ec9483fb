import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { usePalette } from "@styles/themes";
import type { TColor } from "@styles/tokens";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

export type TGlyphName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IGlyphProps {
  name: TGlyphName;
  size?: number;
  color?: TColor;
}

/** An icon. It always stands beside words or a label, so screen readers skip it. */
export default function Glyph({ name, size = 28, color = "accent" }: IGlyphProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: "center" }}>
      <MaterialCommunityIcons name={name} size={size} color={palette[color]} />
    </View>
  );
}
