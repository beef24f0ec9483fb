import { attempt } from "@config/logger";
import * as Location from "expo-location";
import { PermissionsAndroid, Platform } from "react-native";

export type TLocationPermission = "unasked" | "granted" | "approximate" | "denied";

const FIRST_ANDROID_WITH_NOTIFICATION_PERMISSION = 33;

function toPermission({
  status,
  ios,
  android,
}: Location.LocationPermissionResponse): TLocationPermission {
  if (status === Location.PermissionStatus.UNDETERMINED) return "unasked";
  if (status === Location.PermissionStatus.DENIED) return "denied";
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : "granted";
}

export async function checkLocationPermission(): Promise<TLocationPermission> {
  return toPermission(await Location.getForegroundPermissionsAsync());
}

export async function askLocationPermission(): Promise<TLocationPermission> {
  return toPermission(await Location.requestForegroundPermissionsAsync());
}

export function hasNotificationPrompt(): boolean {
  return (
    Platform.OS === "android" && Platform.Version >= FIRST_ANDROID_WITH_NOTIFICATION_PERMISSION
  );
}

/** Without it Android hides the trip's notification, and guidance runs all the same. */
export async function askNotificationPermission(): Promise<void> {
  const { POST_NOTIFICATIONS } = PermissionsAndroid.PERMISSIONS;
  await attempt("ask for notifications", PermissionsAndroid.request(POST_NOTIFICATIONS));
}

/** Guidance works locked without it. It helps a trip to outlive a kill. */
export async function askBackgroundPermission(): Promise<void> {
  await attempt("ask for background location", Location.requestBackgroundPermissionsAsync());
}
