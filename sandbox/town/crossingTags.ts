import type { TTags } from "@server/region/osm/streetMap";

const crossing = (tags: TTags): TTags => ({ highway: "crossing", ...tags });

export const CROSSINGS = {
  audible: crossing({
    crossing: "traffic_signals",
    "traffic_signals:sound": "yes",
    kerb: "lowered",
    tactile_paving: "yes",
  }),
  signals: crossing({
    crossing: "traffic_signals",
    "traffic_signals:sound": "no",
    kerb: "lowered",
  }),
  zebra: crossing({
    crossing: "uncontrolled",
    "crossing:markings": "zebra",
    kerb: "flush",
    tactile_paving: "yes",
  }),
  zebraWithKerb: crossing({
    crossing: "uncontrolled",
    "crossing:markings": "zebra",
    kerb: "raised",
    tactile_paving: "no",
  }),
  unmarked: crossing({ crossing: "unmarked" }),
};
