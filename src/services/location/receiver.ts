import { logFailure } from "@config/logger";
import type { IFix } from "@guidance/guideTypes";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { toFix, type ITrackingNotice, type TFixListener } from "./fix";

const TASK_NAME = "trip-location";

export async function currentFix(): Promise<IFix> {
  return toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
}

/** Call at module scope: the system may start the task with no screen, and drops an undefined one. */
export function receiveFixes(listener: TFixListener): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK_NAME,
    ({ data, error }) => {
      if (error) logFailure("receive a position", error);
      // Another app's simulated positions must not steer someone through real traffic.
      const real = (data?.locations ?? []).filter(({ mocked }) => __DEV__ || !mocked);
      return listener(real.map(toFix));
    },
  );
}

/** Android allows this only while the app is visible. Calling it again updates the notification. */
export function startFixes({ title, body }: ITrackingNotice): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    timeInterval: 1000,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: title,
      notificationBody: body,
      // Swiping the app away destroys Android's speech engine, and guidance would run on unheard.
      killServiceOnDestroy: true,
    },
  });
}

export async function stopFixes(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}
