import Page from "@components/page/Page";
import type { IAction } from "@components/page/script";
import Prose from "@components/Prose";
import Shaking from "@components/Shaking";
import { CENTS_PER_EURO, PRESET_AMOUNTS_EUROS } from "@domain/amount";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { useSettings } from "@state/settings";
import { Column } from "@styles/primitives";
import { atmAddress } from "@voice/describe/atm";
import { euros } from "@voice/measures";
import { sentences } from "@voice/phrase";
import type { ReactElement } from "react";

import KeyGrid from "./components/KeyGrid";
import { useAmountEntry } from "./useAmountEntry";

export default function Amount(props: TScreenProps<"Amount">): ReactElement {
  const { navigation, route } = props;
  const say = useLocalize();
  const language = useSettings((settings) => settings.language);
  const { limit, submit } = useAmountEntry(props);
  const machine = say("reserve.machine", { address: atmAddress(language, route.params.atm) });
  const presets = PRESET_AMOUNTS_EUROS.map((amountEuros): IAction => ({
    id: `preset.${amountEuros}`,
    label: euros(language, amountEuros * CENTS_PER_EURO),
    run: () => submit(amountEuros),
  }));
  return (
    <Page
      script={{
        title: say("amount.title"),
        message: sentences(machine, say("amount.question")),
        help: sentences(say("amount.rule"), limit),
        inline: presets,
        others: [
          {
            id: "otherAmount",
            label: say("amount.other"),
            icon: "dialpad",
            commands: ["otherAmount"],
            run: () => navigation.navigate("OtherAmount", route.params),
          },
        ],
        onAmount: submit,
        onBack: navigation.goBack,
      }}
    >
      <Shaking>
        <Column paddingHorizontal="$small" gap="$tight">
          <Prose variant="strong">{say("amount.question").text}</Prose>
          <Prose color="inkSoft">{(limit ?? say("amount.rule")).text}</Prose>
        </Column>
      </Shaking>
      <KeyGrid keys={presets} columns={2} />
    </Page>
  );
}
