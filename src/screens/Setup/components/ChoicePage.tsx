import ActionList from "@components/ActionList";
import { continueAction } from "@components/page/commonActions";
import Page from "@components/page/Page";
import type { IAction } from "@components/page/script";
import Prose from "@components/Prose";
import { useLocalize } from "@state/localize";
import { sayMessage } from "@state/page/feedback";
import { changeSettings, useSettings } from "@state/settings";
import { Column } from "@styles/primitives";
import { sentences, type IPhrase } from "@voice/phrase";
import type { ReactElement } from "react";

import { chosenOption, type IChoiceSetting } from "../choices";
import type { IStepProps } from "../step";

interface IChoicePageProps extends IStepProps {
  setting: IChoiceSetting;
}

/** A setting with a few named values. A choice takes effect at once and is read back. */
export default function ChoicePage({ setting, onDone, onBack }: IChoicePageProps): ReactElement {
  const say = useLocalize();
  useSettings();
  const title = say(`settings.${setting.name}.title`);
  const question = say(`settings.${setting.name}.question`);
  const readBack = (): IPhrase => {
    const { label, detail } = chosenOption(setting);
    return sentences(say("settings.chosen", { choice: label }), detail);
  };

  const options = setting.options().map(({ value, ...option }, index): IAction => ({
    ...option,
    id: String(value),
    position: index + 1,
    run: () => {
      changeSettings({ [setting.name]: value });
      if (setting.demonstrate) setting.demonstrate(readBack());
      else sayMessage(readBack);
    },
  }));

  return (
    <Page
      script={{
        title,
        message: sentences(question, readBack()),
        help: sentences(...options.map(({ label, detail }) => detail && sentences(label, detail))),
        // A bare "yes" could mean an option or moving on, so it is left to the options.
        main: { ...continueAction(onDone), commands: ["resume", "next"] },
        inline: options,
        onBack,
      }}
    >
      <Column paddingHorizontal="$small">
        <Prose>{question.text}</Prose>
      </Column>
      <ActionList
        actions={options}
        radioGroup={{ label: title.speech, checkedId: String(chosenOption(setting).value) }}
      />
    </Page>
  );
}
