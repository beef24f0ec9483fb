import type { IAction } from "@components/page/script";
import type { TGuideControl } from "@guidance/guideTypes";
import { localize } from "@state/localize";
import { controlGuidance, requestOtherAtm } from "@state/trip/tripActions";

const CONTROL_ICONS = {
  pause: "pause",
  resume: "play",
  whereAmI: "map-marker-question",
  otherSide: "swap-horizontal",
  blocked: "boom-gate",
  boarded: "bus",
  alighted: "walk",
  atMachine: "map-marker-check",
} as const satisfies Partial<Record<TGuideControl, IAction["icon"]>>;

export type TTripControl = keyof typeof CONTROL_ICONS;

export function controlAction(
  control: TTripControl,
  mention: IAction["mention"] = "intro",
): IAction {
  return {
    id: control,
    label: localize(`tripControl.${control}`),
    icon: CONTROL_ICONS[control],
    commands: [control],
    mention,
    run: () => controlGuidance(control),
  };
}

export function otherAtmAction(mention: IAction["mention"]): IAction {
  return {
    id: "cannotUseAtm",
    label: localize("tripControl.cannotUseAtm"),
    icon: "map-marker-off",
    commands: ["cannotUseAtm"],
    mention,
    run: requestOtherAtm,
  };
}

export function cancelAction(
  navigation: { navigate(screen: "ConfirmCancel"): void },
  mention: IAction["mention"] = "intro",
): IAction {
  return {
    id: "cancel",
    label: localize("tripControl.cancel"),
    icon: "close-circle-outline",
    commands: ["cancel"],
    isDestructive: true,
    mention,
    run: () => navigation.navigate("ConfirmCancel"),
  };
}
