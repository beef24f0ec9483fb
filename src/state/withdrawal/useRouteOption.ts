import type { Route, TravelMode } from "@domain/route";
import { isRefusal } from "@services/bank/bankApi";
import { usePosition } from "@state/position";
import { planRoute } from "@state/trip/tripActions";
import { useTrip } from "@state/trip/tripStore";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

// A bus may leave while the user is deciding.
const REFRESH_MS = 60_000;

/** A route, or why there is none. Either stays on the screen while it is being refreshed. */
interface IRouteOption {
  route?: Route;
  obstacle?: unknown;
}

async function refresh(mode: TravelMode, last?: IRouteOption): Promise<IRouteOption> {
  try {
    return { route: await planRoute(mode) };
  } catch (obstacle) {
    const isLastBusGone = isRefusal(obstacle, "noTransitRoute", "timetableExpired");
    return last?.route && !isLastBusGone ? last : { obstacle };
  }
}

export function useRouteOption(
  mode: TravelMode,
  isWatching: boolean,
): UseQueryResult<IRouteOption> {
  const atmId = useTrip(({ reservation }) => reservation?.atmId);
  const chosenPlace = usePosition((position) => position.chosenPlace);
  return useQuery({
    queryKey: ["route", atmId, mode, chosenPlace],
    queryFn: ({ client, queryKey }) => refresh(mode, client.getQueryData(queryKey)),
    enabled: isWatching && atmId !== undefined,
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
}
