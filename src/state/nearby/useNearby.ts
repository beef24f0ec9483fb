import type { NearbyAtm } from "@domain/atm";
import { useConnection } from "@state/connection";
import { usePosition } from "@state/position";
import { useSettings } from "@state/settings";
import { useAssistive } from "@state/voice/assistive";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { findNearby, NO_LIST, readSavedNearby, type INearby } from "./findNearby";
import { keepPlaces } from "./keepPlaces";

const REFRESH_MS = 60_000;

export interface INearbyList extends INearby {
  /** The first answer has not come yet; `atms` is the saved list meanwhile. */
  isLoading: boolean;
  /** The row that the user is on. */
  current: NearbyAtm | undefined;
  moveTo(atm: NearbyAtm): void;
  reload(): Promise<unknown>;
}

interface IShown {
  source: INearby | undefined;
  /** The rows came from the server while this screen was open. */
  wasLive: boolean;
  atms: NearbyAtm[];
  currentId: string | undefined;
}

const NOT_SHOWN: IShown = { source: undefined, wasLive: false, atms: [], currentId: undefined };

/** The first live distances replace saved ones outright. Any other refresh leaves the user's row be. */
function showNext(shown: IShown, source: INearby, isScreenReaderOn: boolean): IShown {
  const isLive = source.saved === null;
  const isRefresh = shown.atms.length > 0 && (shown.wasLive || !isLive);
  if (!isRefresh)
    return { source, wasLive: isLive, atms: source.atms, currentId: source.atms[0]?.id };
  // The app cannot know which row a screen reader is on, so then none moves.
  const isPinned = (atm: NearbyAtm): boolean => isScreenReaderOn || atm.id === shown.currentId;
  return { ...shown, source, atms: keepPlaces(shown.atms, source.atms, isPinned) };
}

export function useNearby(isWatching: boolean): INearbyList {
  const stepFree = useSettings((settings) => settings.stepFree);
  const isOnline = useConnection((connection) => connection.isOnline);
  const isScreenReaderOn = useAssistive((assistive) => assistive.isScreenReaderOn);
  const { chosenPlace, permission } = usePosition();
  const [shown, setShown] = useState(NOT_SHOWN);

  const saved = useQuery({
    queryKey: ["savedNearby"],
    queryFn: () => readSavedNearby(stepFree, null),
    gcTime: 0,
  });
  const { data, refetch } = useQuery({
    queryKey: ["nearby", stepFree, chosenPlace, permission],
    queryFn: () => findNearby(stepFree),
    enabled: isWatching,
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  useEffect(() => {
    if (isWatching) void refetch({ cancelRefetch: false });
  }, [isOnline, isWatching, refetch]);

  const source = data ?? saved.data;
  if (source && source !== shown.source) {
    setShown(showNext(data ? shown : NOT_SHOWN, source, isScreenReaderOn));
  }

  return {
    ...(shown.source ?? NO_LIST),
    atms: shown.atms,
    isLoading: !data,
    current: shown.atms.find(({ id }) => id === shown.currentId),
    moveTo: ({ id }) => setShown((before) => ({ ...before, currentId: id })),
    reload: refetch,
  };
}
