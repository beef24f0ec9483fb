import * as Linking from "expo-linking";

export async function dial(phoneNumber: string): Promise<void> {
  await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, "")}`);
}
