import type { NearbyAtm } from "@domain/atm";
import type { IPoint, Position } from "@domain/geometry";
import { TILE_EXTENT, toTileSpace, type MapTile } from "@domain/mapTile";
import type { IPlacedTile } from "@state/nearby/useTiles";
import { usePalette } from "@styles/themes";
import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

import { spreadMarkers } from "../markerPlaces";
import type { IViewport } from "../viewport";
import AtmMarker from "./AtmMarker";

const CANVAS = 360;
const LINE_WIDTHS: [keyof MapTile, number][] = [
  ["paths", 0.6],
  ["streets", 1.6],
  ["mainRoads", 4],
];

const moveTo = ({ x, y }: IPoint): string => `translate(${x} ${y})`;

interface IStreetPlanProps {
  viewport: IViewport;
  tiles: readonly IPlacedTile[];
  centre: Position;
  atms: readonly NearbyAtm[];
}

export default function StreetPlan({
  viewport,
  tiles,
  centre,
  atms,
}: IStreetPlanProps): ReactElement {
  const palette = usePalette();
  const zoom = CANVAS / viewport.side;
  const tileScale = zoom / TILE_EXTENT;
  const onCanvas = ({ x, y }: IPoint): IPoint => ({
    x: (x - viewport.x) * zoom,
    y: (y - viewport.y) * zoom,
  });
  const user = onCanvas(toTileSpace(centre));
  const spots = atms.map((atm) => onCanvas(toTileSpace(atm)));
  const places = spreadMarkers(user, spots, CANVAS);
  const tethers = spots.map(
    ({ x, y }, index) => `M${x} ${y}L${places[index].x} ${places[index].y}`,
  );

  return (
    <Svg testID="map.plan" width="100%" height="100%" viewBox={`0 0 ${CANVAS} ${CANVAS}`}>
      {tiles.map((tile) => (
        <G
          key={`${tile.x}/${tile.y}`}
          transform={`${moveTo(onCanvas(tile))} scale(${tileScale})`}
          fill="none"
        >
          {LINE_WIDTHS.map(([layer, width]) => (
            <Path
              key={layer}
              testID={`map.${layer}`}
              d={tile.drawing[layer]}
              stroke={palette.inkSoft}
              strokeWidth={width / tileScale}
              strokeLinecap="round"
            />
          ))}
        </G>
      ))}
      <Path d={tethers.join("")} stroke={palette.accent} strokeWidth={4} strokeLinecap="round" />
      {atms.map((atm, index) => (
        <G key={atm.id} testID="map.atm" transform={moveTo(places[index])}>
          <AtmMarker place={index + 1} isAvailable={atm.status === "available"} />
        </G>
      ))}
      <G testID="map.start" transform={moveTo(user)}>
        <Circle r={10} fill={palette.panel} stroke={palette.ink} strokeWidth={6} />
      </G>
    </Svg>
  );
}
