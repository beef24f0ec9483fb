import { watchNetwork } from "@services/network";
import { create } from "zustand";

export const useConnection = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export function setOnline(isOnline: boolean): void {
  if (isOnline !== useConnection.getState().isOnline) useConnection.setState({ isOnline });
}

export function watchConnection(onReconnect: () => void): void {
  watchNetwork(setOnline);
  useConnection.subscribe(({ isOnline }) => isOnline && onReconnect());
}
