import { styled, View } from "@tamagui/core";

export const Column = styled(View, { flexDirection: "column" });

export const Row = styled(View, { flexDirection: "row", alignItems: "center" });

export const Panel = styled(Column, {
  backgroundColor: "$panel",
  borderRadius: "$panel",
  padding: "$large",
  gap: "$small",
});
