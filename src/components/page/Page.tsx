import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";

import PageFrame, { type IPageFrameProps } from "./PageFrame";

/** A screen inside the navigator. */
export default function Page(props: Omit<IPageFrameProps, "isActive">): ReactElement {
  return <PageFrame {...props} isActive={useIsFocused()} />;
}
