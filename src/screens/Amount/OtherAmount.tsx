import Figure from "@components/Figure";
import { continueAction } from "@components/page/commonActions";
import Page from "@components/page/Page";
import type { IAction } from "@components/page/script";
import Prose from "@components/Prose";
import Shaking from "@components/Shaking";
import { CENTS_PER_EURO } from "@domain/amount";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { refuse, sayMessage } from "@state/page/feedback";
import { useSettings } from "@state/settings";
import { euros } from "@voice/measures";
import { sentences, verbatim, type IPhrase } from "@voice/phrase";
import { useState, type ReactElement } from "react";

import KeyGrid from "./components/KeyGrid";
import { useAmountEntry } from "./useAmountEntry";

// "00" is one key because a second quick press in the same place is taken for a tremor.
const KEYS = ["1", "2", "3", "4", "5", "6", "7", "8", "9", "00", "0"];
const MAX_TYPED_EUROS = 9999;

export default function OtherAmount(props: TScreenProps<"OtherAmount">): ReactElement {
  const say = useLocalize();
  const language = useSettings((settings) => settings.language);
  const { limit, submit } = useAmountEntry(props);
  const [typed, setTyped] = useState(0);
  const inEuros = (amount: number): IPhrase => euros(language, amount * CENTS_PER_EURO);

  function type(amount: number): void {
    if (amount > MAX_TYPED_EUROS) return refuse(say("amount.tooLong"));
    setTyped(amount);
    sayMessage(() => inEuros(amount));
  }

  const digitKeys = KEYS.map((digits): IAction => ({
    id: `key.${digits}`,
    label: digits === "00" ? { ...say("amount.doubleZero"), text: digits } : verbatim(digits),
    mention: "never",
    run: () => type(Number(`${typed}${digits}`)),
  }));
  const deleteKey: IAction = {
    id: "delete",
    label: say("amount.delete"),
    icon: "backspace-outline",
    commands: ["delete"],
    run: () => type(Math.floor(typed / 10)),
  };

  return (
    <Page
      script={{
        title: say("amount.other"),
        message: sentences(say("amount.enter"), say("amount.rule"), typed > 0 && inEuros(typed)),
        help: sentences(say("amount.rule"), limit),
        main: continueAction(() => submit(typed)),
        // A number that is said is a whole amount, so the digit keys take no commands.
        inline: [deleteKey],
        onAmount: submit,
        onBack: props.navigation.goBack,
      }}
    >
      <Shaking>
        <Figure value={inEuros(typed)} color="accent" />
        <Prose variant="detail" color="inkSoft" isCentred>
          {(limit ?? say("amount.rule")).text}
        </Prose>
      </Shaking>
      <KeyGrid keys={[...digitKeys, deleteKey]} columns={3} />
    </Page>
  );
}
