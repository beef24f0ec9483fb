import Figure from "@components/Figure";
import { continueAction } from "@components/page/commonActions";
import Page from "@components/page/Page";
import type { IAction } from "@components/page/script";
import Prose from "@components/Prose";
import { useLocalize } from "@state/localize";
import { sayMessage } from "@state/page/feedback";
import { changeSettings, useSettings } from "@state/settings";
import { Panel } from "@styles/primitives";
import { sentences } from "@voice/phrase";
import type { ReactElement } from "react";

import { describeLevel, levelAfter, type ILevelSetting } from "../levels";
import type { IStepProps } from "../step";

interface ILevelPageProps extends IStepProps {
  setting: ILevelSetting;
}

export default function LevelPage({ setting, onDone, onBack }: ILevelPageProps): ReactElement {
  const { name } = setting;
  const say = useLocalize();
  const level = useSettings((settings) => settings[name]);
  const question = say(`settings.${name}.question`);

  function stepAction(command: "less" | "more", by: 1 | -1): IAction {
    return {
      id: command,
      label: say(`settings.${name}.${command}`),
      icon: by > 0 ? "plus" : "minus",
      commands: [command],
      run: () => {
        const wanted = levelAfter(setting, by);
        changeSettings({ [name]: wanted });
        const readBack = sentences(
          describeLevel(setting),
          wanted === level && say("settings.atLimit"),
        );
        // The rate is the app's own voice's, so that voice must be the one to say it.
        sayMessage(() => readBack, { inAppVoice: name === "speechRate" });
      },
    };
  }

  return (
    <Page
      script={{
        title: say(`settings.${name}.title`),
        message: sentences(question, describeLevel(setting)),
        main: continueAction(onDone),
        others: [stepAction("more", 1), stepAction("less", -1)],
        onBack,
      }}
    >
      <Panel flexGrow={1} justifyContent="center" gap="$large">
        <Figure value={describeLevel(setting)} color="accent" />
        <Prose isCentred>{question.text}</Prose>
      </Panel>
    </Page>
  );
}
