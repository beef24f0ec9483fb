import { styled, View } from "@tamagui/core";

import { RADIUS } from "./tokens";

export const Column = styled(View, { flexDirection: "column" });

export const Row = styled(View, { flexDirection: "row", alignItems: "center" });

export const Panel = styled(Column, {
  backgroundColor: "$panel",
  borderRadius: RADIUS.panel,
  padding: "$large",
  gap: "$small",
});
