import type { ServiceInfo } from "@domain/service";
import type { User } from "@domain/user";
import type { IPhrase } from "@voice/phrase";
import { create } from "zustand";

interface ISessionState {
  status: "signedOut" | "signingIn" | "signedIn";
  user: User | null;
  /** Whose data is on this phone. It outlasts a refused token, so that their trip can go on. */
  ownerId: string | null;
  service: ServiceInfo | null;
  /** Why the user is signed out, or why signing in failed. */
  notice: (() => IPhrase) | null;
  /** The banking app's shortcut is for someone else, and waits for a yes or a no. */
  waitingShortcut: { name: string | null } | null;
  /** Rises each time that the shortcut opens the account, which should land on Home. */
  shortcutCount: number;
}

export const useSession = create<ISessionState>(() => ({
  status: "signedOut",
  user: null,
  ownerId: null,
  service: null,
  notice: null,
  waitingShortcut: null,
  shortcutCount: 0,
}));

export function isSignedIn(): boolean {
  return useSession.getState().status === "signedIn";
}
