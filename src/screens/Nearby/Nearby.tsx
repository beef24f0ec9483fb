import type { TScreenProps } from "@nav/routes";
import { usePosition } from "@state/position";
import type { ReactElement } from "react";

import NearbyList from "./NearbyList";
import NoLocation from "./NoLocation";

export default function Nearby({ navigation }: TScreenProps<"Nearby">): ReactElement {
  const { permission, chosenPlace } = usePosition();
  const hasOrigin =
    chosenPlace !== null || permission === "granted" || permission === "approximate";
  if (!hasOrigin) return <NoLocation navigation={navigation} />;
  // A list from another starting point shares no rows with this one.
  return <NearbyList key={JSON.stringify(chosenPlace)} navigation={navigation} />;
}
