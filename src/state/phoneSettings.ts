import { Linking, Platform } from "react-native";

/** Opens this app's page in the system's settings. A browser has no such page. */
export async function openPhoneSettings(): Promise<void> {
  if (Platform.OS !== "web") await Linking.openSettings();
}
