/** What VoiceOver and TalkBack need of the screen in front, checked on its native elements. */
import { useSettings } from "@state/settings";
import { MIN_TARGET } from "@styles/tokens";
import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

type TElement = ReturnType<typeof screen.getByRole>;

const labelOf = ({ props }: TElement) => props["aria-label"] ?? props.accessibilityLabel;

function controlFaults(control: TElement): string[] {
  const { role, accessibilityRole, accessibilityState, accessibilityLanguage } = control.props;
  const { minWidth = 0, minHeight = 0 } = StyleSheet.flatten(control.props.style);
  const kind = role ?? accessibilityRole;
  return Object.entries({
    "is neither a button nor a radio button": kind !== "button" && kind !== "radio",
    "has no label": !labelOf(control),
    "is not marked with the app's language":
      accessibilityLanguage !== useSettings.getState().language,
    "does not say if it is chosen": kind === "radio" && accessibilityState.checked === undefined,
    "is too small": Math.min(minWidth, minHeight) < MIN_TARGET,
  })
    .filter(([, isFaulty]) => isFaulty)
    .map(([fault]) => `${control.props.testID} ${fault}`);
}

export function nativeFaults(): string[] {
  const headings = screen.queryAllByRole("heading");
  const controls = screen.queryAllByTestId(/./).filter(({ props }) => props.onClick);
  const faults = controls.flatMap(controlFaults);
  if (headings.length !== 1) faults.push(`has ${headings.length} headings`);
  for (const id of ["repeat", "talk", "help"])
    if (!controls.some(({ props }) => props.testID === id)) faults.push(`has no ${id} button`);
  return faults.map((fault) => `${headings.map(labelOf)}: ${fault}`);
}
