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

/** Guidance works locked without either of these; they help it to outlive a kill, and to be seen. */
export async function askBackgroundPermission(): Promise<boolean> {
  if (Platform.OS === "android" && Platform.Version >= FIRST_ANDROID_WITH_NOTIFICATION_PERMISSION) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
  return (await Location.requestBackgroundPermissionsAsync()).granted;
}
