import ActionList from "@components/ActionList";
import Page from "@components/page/Page";
import { offered, type IAction } from "@components/page/script";
import type { TSettingsProps } from "@nav/routes";
import {
  chosenOption,
  DISTANCE_UNIT,
  HAPTIC_STRENGTH,
  INTERACTION_MODE,
  LANGUAGE,
  STEP_FREE,
  type IChoiceSetting,
} from "@screens/Setup/choices";
import { describeLevel, SPEECH_RATE, STEP_LENGTH, type ILevelSetting } from "@screens/Setup/levels";
import { isNeeded } from "@screens/Setup/step";
import { useLocalize } from "@state/localize";
import { useSettings } from "@state/settings";
import { useVoiceSupport } from "@state/voice/support";
import type { ReactElement } from "react";

import { SETTING_STEPS } from "./settingSteps";

export default function SettingsList({ navigation }: TSettingsProps<"SettingsList">): ReactElement {
  const say = useLocalize();
  useSettings();
  useVoiceSupport();

  function row(setting: IChoiceSetting | ILevelSetting, icon: IAction["icon"]): IAction {
    const { name } = setting;
    return {
      id: name,
      label: say(`settings.${name}.title`),
      detail: "options" in setting ? chosenOption(setting).label : describeLevel(setting),
      icon,
      run: () => navigation.navigate("Setting", { name }),
    };
  }

  const senses = offered([
    row(LANGUAGE, "translate"),
    row(INTERACTION_MODE, "account-voice"),
    SETTING_STEPS.commands.some(isNeeded) && {
      id: "commands",
      label: say("settings.commands"),
      icon: "microphone",
      run: () => navigation.navigate("Setting", { name: "commands" }),
    },
    row(SPEECH_RATE, "speedometer"),
    row(HAPTIC_STRENGTH, "vibrate"),
    {
      id: "pulses",
      label: say("pulses.title"),
      icon: "pulse",
      run: () => navigation.navigate("Setting", { name: "pulses" }),
    },
  ]);
  const walking = [
    row(STEP_FREE, "wheelchair-accessibility"),
    row(DISTANCE_UNIT, "ruler"),
    row(STEP_LENGTH, "shoe-print"),
  ];

  return (
    <Page
      script={{
        title: say("settings.title"),
        inline: [...senses, ...walking],
        others: [
          {
            id: "history",
            label: say("history.title"),
            icon: "history",
            commands: ["history"],
            run: () => navigation.navigate("History"),
          },
          {
            id: "signOut",
            label: say("signOut.title"),
            icon: "logout",
            commands: ["signOut"],
            isDestructive: true,
            run: () => navigation.navigate("ConfirmSignOut"),
          },
        ],
        onBack: navigation.goBack,
      }}
    >
      <ActionList actions={senses} />
      <ActionList actions={walking} />
    </Page>
  );
}
