import type { TSettingsProps } from "@nav/routes";
import StepSequence from "@screens/Setup/StepSequence";
import type { ReactElement } from "react";

import { SETTING_STEPS } from "./settingSteps";

export default function Setting({ navigation, route }: TSettingsProps<"Setting">): ReactElement {
  return (
    <StepSequence
      steps={SETTING_STEPS[route.params.name]}
      onFinish={navigation.goBack}
      onLeave={navigation.goBack}
    />
  );
}
