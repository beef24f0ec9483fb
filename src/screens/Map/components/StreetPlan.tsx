import type { NearbyAtm } from "@domain/atm";
import type { IPoint, Position } from "@domain/geometry";
import { TILE_EXTENT, toTileSpace, type MapTile } from "@domain/mapTile";
import { bank } from "@state/account/bank";
import { usePalette } from "@styles/themes";
import { FONTS } from "@styles/tokens";
import { useQueries } from "@tanstack/react-query";
import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Text } from "react-native-svg";

import { tilesIn, viewportAround } from "../viewport";

const CANVAS = 360;
const ATMS_IN_VIEW = 4;
const LINE_WIDTHS: [keyof MapTile, number][] = [
  ["paths", 1],
  ["streets", 3],
  ["mainRoads", 6],
];

interface IStreetPlanProps {
  centre: Position;
  atms: readonly NearbyAtm[];
}

export default function StreetPlan({ centre, atms }: IStreetPlanProps): ReactElement {
  const palette = usePalette();
  const viewport = viewportAround(centre, atms.slice(0, ATMS_IN_VIEW));
  const tiles = tilesIn(viewport);
  const drawings = useQueries({
    queries: tiles.map(({ x, y }) => ({
      queryKey: ["tile", x, y],
      queryFn: () => bank().tile(x, y),
      staleTime: Infinity,
    })),
  });
  const zoom = CANVAS / viewport.side;
  const tileScale = zoom / TILE_EXTENT;
  const moveTo = ({ x, y }: IPoint): string =>
    `translate(${(x - viewport.x) * zoom} ${(y - viewport.y) * zoom})`;

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS} ${CANVAS}`}>
      {tiles.map((tile, index) => (
        <G key={index} transform={`${moveTo(tile)} scale(${tileScale})`} fill="none">
          {LINE_WIDTHS.map(([layer, width]) => (
            <Path
              key={layer}
              d={drawings[index].data?.[layer] ?? ""}
              stroke={palette.line}
              strokeWidth={width / tileScale}
              strokeLinecap="round"
            />
          ))}
        </G>
      ))}
      {atms.map((atm, index) => (
        <G key={atm.id} transform={moveTo(toTileSpace(atm))}>
          <Circle r={17} fill={atm.status === "available" ? palette.accent : palette.danger} />
          <Text
            y={7}
            fontSize={20}
            fontFamily={FONTS.bold}
            textAnchor="middle"
            fill={palette.onAccent}
          >
            {index + 1}
          </Text>
          {atm.status !== "available" && (
            <Path d="M-16 16L16-16" stroke={palette.ink} strokeWidth={3} />
          )}
        </G>
      ))}
      <G transform={moveTo(toTileSpace(centre))}>
        <Circle r={10} fill={palette.panel} stroke={palette.ink} strokeWidth={6} />
      </G>
    </Svg>
  );
}
