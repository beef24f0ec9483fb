import { attempt } from "@config/logger";
import type { IPoint } from "@domain/geometry";
import type { MapTile } from "@domain/mapTile";
import { bundledTile } from "@services/bundledMap/bundledTile";
import { bank } from "@state/account/bank";
import { useQueries } from "@tanstack/react-query";

export interface IPlacedTile extends IPoint {
  drawing: MapTile;
}

interface ITiles {
  /** Those that have loaded so far. */
  tiles: IPlacedTile[];
  isIncomplete: boolean;
  reload(): Promise<unknown>;
}

/** The server fills in what the build does not carry, such as an area imported since. */
async function loadTile({ x, y }: IPoint): Promise<IPlacedTile> {
  const bundled = await attempt("read the bundled map", bundledTile(x, y));
  return { x, y, drawing: bundled ?? (await bank().tile(x, y)) };
}

export function useTiles(wanted: readonly IPoint[]): ITiles {
  const results = useQueries({
    queries: wanted.map((tile) => ({
      queryKey: ["tile", tile.x, tile.y],
      queryFn: () => loadTile(tile),
      staleTime: Infinity,
    })),
  });
  const failed = results.filter(({ data, errorUpdateCount }) => !data && errorUpdateCount > 0);
  return {
    tiles: results.flatMap(({ data }) => data ?? []),
    isIncomplete: failed.length > 0,
    reload: () => Promise.all(failed.map(({ refetch }) => refetch())),
  };
}
