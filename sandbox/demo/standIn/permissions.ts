import { override } from "./browser";
import type { TPermission } from "./standInTypes";

export type TPermissions = Record<"geolocation" | "microphone", TPermission>;

/** The user answers the browser's question, if there is one. True when it is granted. */
export function ask(permissions: TPermissions, name: keyof TPermissions): boolean {
  const isGranted = permissions[name] === "granted" || permissions[name] === "willGrant";
  permissions[name] = isGranted ? "granted" : "denied";
  return isGranted;
}

export function installPermissions(permissions: TPermissions): void {
  override(navigator, "permissions", {
    async query({ name }: { name: keyof TPermissions }) {
      const answer = permissions[name];
      const state = answer === "granted" || answer === "denied" ? answer : "prompt";
      return Object.assign(new EventTarget(), { name, state });
    },
  });
  override(navigator, "mediaDevices", {
    async getUserMedia() {
      if (ask(permissions, "microphone")) return new MediaStream();
      throw new DOMException("Permission denied", "NotAllowedError");
    },
  });
}
