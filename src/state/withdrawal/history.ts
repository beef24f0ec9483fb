import { HISTORY_PAGE_SIZE, type Reservation } from "@domain/reservation";
import { bank } from "@state/account/bank";
import { infiniteQueryOptions } from "@tanstack/react-query";

export const historyQuery = infiniteQueryOptions({
  queryKey: ["history"],
  queryFn: ({ pageParam }): Promise<Reservation[]> => bank().reservations(pageParam),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page) => page[HISTORY_PAGE_SIZE - 1]?.id,
  select: ({ pages }) => pages.flat(),
});
