import { requestBackgroundLocation, requestLocation, usePosition } from "@state/position";
import { Platform } from "react-native";

import NoticePage from "../components/NoticePage";
import type { IStep } from "../step";

export const locationStep: IStep = {
  isNeeded: () => usePosition.getState().permission !== "granted",
  Screen: (props) => (
    <NoticePage {...props} topic="location" icon="crosshairs-gps" ask={requestLocation} />
  ),
};

export const backgroundLocationStep: IStep = {
  isNeeded: () => Platform.OS !== "web" && usePosition.getState().permission === "granted",
  Screen: (props) => (
    <NoticePage
      {...props}
      topic="backgroundLocation"
      icon="cellphone-marker"
      ask={requestBackgroundLocation}
    />
  ),
};

export const lockedPhoneStep: IStep = {
  Screen: (props) => <NoticePage {...props} topic="lockedPhone" icon="cellphone-lock" />,
};
