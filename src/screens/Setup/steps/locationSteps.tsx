import {
  askBackgroundPermission,
  askNotificationPermission,
  hasNotificationPrompt,
} from "@services/location/permission";
import { requestLocation, usePosition } from "@state/position";
import { Platform } from "react-native";

import NoticePage from "../components/NoticePage";
import type { IStep } from "../step";

export const locationStep: IStep = {
  isNeeded: () => usePosition.getState().permission === "unasked",
  Screen: (props) => (
    <NoticePage {...props} topic="location" icon="crosshairs-gps" ask={requestLocation} />
  ),
};

const canGuideLocked = (): boolean =>
  Platform.OS !== "web" && usePosition.getState().permission === "granted";

export const notificationsStep: IStep = {
  isNeeded: () => canGuideLocked() && hasNotificationPrompt(),
  Screen: (props) => (
    <NoticePage {...props} topic="notifications" icon="bell" ask={askNotificationPermission} />
  ),
};

export const backgroundLocationStep: IStep = {
  isNeeded: canGuideLocked,
  Screen: (props) => (
    <NoticePage
      {...props}
      topic="backgroundLocation"
      icon="cellphone-marker"
      ask={askBackgroundPermission}
    />
  ),
};

export const lockedPhoneStep: IStep = {
  Screen: (props) => <NoticePage {...props} topic="lockedPhone" icon="cellphone-lock" />,
};
