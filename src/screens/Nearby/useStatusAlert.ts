import type { NearbyAtm } from "@domain/atm";
import { localize } from "@state/localize";
import { sayMessage } from "@state/page/feedback";
import { useEffect, useRef } from "react";

/** A refresh is silent, unless it changes the status of the machine that the user is on. */
export function useStatusAlert(current: NearbyAtm | undefined): void {
  const before = useRef(current);
  useEffect(() => {
    if (current && before.current?.id === current.id && before.current.status !== current.status) {
      sayMessage(() => localize(`nearby.statusChanged.${current.status}`), { sound: "alert" });
    }
    before.current = current;
  }, [current]);
}
