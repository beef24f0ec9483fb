import type { Route, TravelMode } from "@domain/route";
import { planRoute } from "@state/trip/tripActions";
import { useTrip } from "@state/trip/tripStore";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

// A bus may leave while the user is deciding.
const REFRESH_MS = 60_000;

export function useRouteOption(mode: TravelMode, isWatching: boolean): UseQueryResult<Route> {
  const atmId = useTrip(({ reservation }) => reservation?.atmId);
  return useQuery({
    queryKey: ["route", atmId, mode],
    queryFn: () => planRoute(mode),
    enabled: isWatching && atmId !== undefined,
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
}
