import ActionCard from "@components/ActionCard";
import Figure from "@components/Figure";
import Page from "@components/page/Page";
import type { IAction } from "@components/page/script";
import Prose from "@components/Prose";
import { maxAmountCents } from "@domain/amount";
import type { Card } from "@domain/card";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { useSettings } from "@state/settings";
import { eligibleCardsQuery, requireCovered } from "@state/withdrawal/cards";
import { useQuery } from "@tanstack/react-query";
import { describeCard } from "@voice/describe/card";
import { euros } from "@voice/measures";
import { sentences } from "@voice/phrase";
import type { ReactElement } from "react";

export default function CardChoice({ navigation, route }: TScreenProps<"Card">): ReactElement {
  const { amountCents } = route.params;
  const say = useLocalize();
  const language = useSettings((settings) => settings.language);
  const cards = useQuery({ ...eligibleCardsQuery, refetchOnMount: false }).data ?? [];
  const amount = euros(language, amountCents);

  function toAction(card: Card, index: number): IAction {
    const maxCents = maxAmountCents(card);
    const covers = maxCents >= amountCents;
    return {
      id: `card.${card.id}`,
      label: describeCard(language, card),
      detail: covers ? undefined : say("card.cannotCover", { amount: euros(language, maxCents) }),
      icon: "credit-card-chip-outline",
      commands: [card.type],
      position: index + 1,
      digits: card.last4,
      mention: covers ? "intro" : "never",
      run: () => {
        requireCovered(amountCents, [card]);
        navigation.navigate("ConfirmReservation", { ...route.params, card });
      },
    };
  }

  const actions = cards.map(toAction);
  const shortfalls = actions.map(({ label, detail }) => detail && sentences(label, detail));
  return (
    <Page
      script={{
        title: say("card.title"),
        message: sentences(amount, ...shortfalls, say("card.question")),
        inline: actions,
        onBack: navigation.goBack,
      }}
    >
      <Figure value={amount} color="accent" />
      <Prose isCentred>{say("card.question").text}</Prose>
      {actions.map((action) => (
        <ActionCard key={action.id} action={action} isMuted={action.detail !== undefined} />
      ))}
    </Page>
  );
}
