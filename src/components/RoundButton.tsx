import type { TColor } from "@styles/tokens";
import type { ReactElement } from "react";

import Control from "./Control";
import Glyph from "./Glyph";
import type { IAction } from "./page/script";

interface IRoundButtonProps {
  action: IAction;
  fill?: TColor;
}

export default function RoundButton({ action, fill = "ground" }: IRoundButtonProps): ReactElement {
  return (
    <Control action={action} fill={fill} style={{ alignItems: "center" }}>
      <Glyph name={action.icon ?? "chevron-right"} size={32} color="ink" />
    </Control>
  );
}
