import ActionList from "@components/ActionList";
import { retryAction, stepActions } from "@components/page/commonActions";
import Page from "@components/page/Page";
import type { IAction } from "@components/page/script";
import Statement from "@components/Statement";
import type { Reservation } from "@domain/reservation";
import type { TSettingsProps } from "@nav/routes";
import { FlashList } from "@shopify/flash-list";
import { describeFailure } from "@state/failure";
import { localize, useLocalize } from "@state/localize";
import { sayMessage } from "@state/page/feedback";
import { useSettings } from "@state/settings";
import { historyQuery } from "@state/withdrawal/history";
import { Column } from "@styles/primitives";
import { useInfiniteQuery } from "@tanstack/react-query";
import { atmAddress } from "@voice/describe/atm";
import { calendarDate, euros } from "@voice/measures";
import { sentences } from "@voice/phrase";
import { useState, type ReactElement } from "react";

function toRow({ id, amountCents, state, createdAt, atm }: Reservation): IAction {
  const { language } = useSettings.getState();
  const label = euros(language, amountCents);
  const isOver =
    state === "completed" || state === "cancelled" || state === "expired" || state === "failed";
  const detail = sentences(
    localize(isOver ? `outcome.${state}` : "history.active"),
    calendarDate(language, new Date(createdAt)),
    atmAddress(language, atm),
  );
  return {
    id: `reservation.${id}`,
    label,
    detail,
    icon: state === "completed" ? "cash-check" : "cash-remove",
    run: () => sayMessage(() => sentences(label, detail)),
  };
}

export default function History({ navigation }: TSettingsProps<"History">): ReactElement {
  const say = useLocalize();
  const history = useInfiniteQuery(historyQuery);
  const { data: reservations = [], isPending, error, hasNextPage, fetchNextPage } = history;
  // Amounts are read only on request, so no row is current until the user asks for one.
  const [heardIndex, setHeardIndex] = useState(-1);
  const loadMore = (): void => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));

  function step(by: 1 | -1): void {
    const reservation = reservations[heardIndex + by];
    if (!reservation) return sayMessage(() => say(by > 0 ? "page.endOfList" : "page.startOfList"));
    setHeardIndex(heardIndex + by);
    toRow(reservation).run();
    if (reservation === reservations.at(-1)) loadMore();
  }

  const hasRows = reservations.length > 0;
  const [previous, next] = stepActions(step);
  const state = isPending ? "page.pleaseWait" : hasRows ? "history.newestFirst" : "history.empty";
  const message = error ? describeFailure(error) : say(state);

  return (
    <Page
      hasOwnScrolling={hasRows}
      script={{
        title: say("history.title"),
        message,
        stage: message.text,
        isWaiting: isPending,
        main: error ? retryAction(history.refetch) : hasRows && next,
        others: [hasRows && previous],
        onBack: navigation.goBack,
      }}
    >
      {hasRows ? (
        <FlashList
          data={reservations}
          keyExtractor={({ id }) => id}
          onEndReached={loadMore}
          renderItem={({ item }) => (
            <Column paddingBottom="$small">
              <ActionList actions={[toRow(item)]} />
            </Column>
          )}
        />
      ) : (
        <Statement icon="history" message={message} />
      )}
    </Page>
  );
}
