import ActionList from "@components/ActionList";
import Banner from "@components/Banner";
import { retryAction, stepActions } from "@components/page/commonActions";
import Page from "@components/page/Page";
import type { IAction } from "@components/page/script";
import Statement from "@components/Statement";
import { attempt } from "@config/logger";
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
import { sentences, type IPhrase } from "@voice/phrase";
import { useState, type ReactElement } from "react";

function amountOf({ amountCents }: Reservation): IPhrase {
  return euros(useSettings.getState().language, amountCents);
}

function detailOf({ state, createdAt, atm }: Reservation): IPhrase {
  const { language } = useSettings.getState();
  const isOver =
    state === "completed" || state === "cancelled" || state === "expired" || state === "failed";
  return sentences(
    localize(isOver ? `outcome.${state}` : "history.active"),
    calendarDate(language, new Date(createdAt)),
    atmAddress(language, atm),
  );
}

export default function History({ navigation }: TSettingsProps<"History">): ReactElement {
  const say = useLocalize();
  const history = useInfiniteQuery(historyQuery);
  const { data: reservations = [], isFetching, hasNextPage, fetchNextPage } = history;
  // A later page that fails is told by the "Next" that asked for it.
  const error = history.isFetchNextPageError ? null : history.error;
  // Amounts are read only on request, so no row is current until the user asks for one.
  const [heardIndex, setHeardIndex] = useState(-1);

  function read(reservation: Reservation, index: number): void {
    setHeardIndex(index);
    sayMessage(() => sentences(amountOf(reservation), detailOf(reservation)));
  }

  async function loadMore(): Promise<Reservation[]> {
    return (await fetchNextPage({ cancelRefetch: false, throwOnError: true })).data ?? [];
  }

  async function step(by: 1 | -1): Promise<void> {
    const index = heardIndex + by;
    const loaded = index === reservations.length && hasNextPage ? await loadMore() : reservations;
    if (!navigation.isFocused()) return;
    if (loaded[index]) read(loaded[index], index);
    else sayMessage(() => say(by > 0 ? "page.endOfList" : "page.startOfList"));
  }

  const rows = reservations.map((reservation, index): IAction => ({
    id: `reservation.${reservation.id}`,
    label: amountOf(reservation),
    detail: detailOf(reservation),
    icon: reservation.state === "completed" ? "cash-check" : "cash-remove",
    names: [],
    position: index + 1,
    mention: "never",
    run: () => read(reservation, index),
  }));
  const hasRows = rows.length > 0;
  // An empty list from an earlier fetch may no longer be true.
  const isWaiting = isFetching && !hasRows && !error;
  const state = isWaiting ? "page.pleaseWait" : hasRows ? "history.newestFirst" : "history.empty";
  const message = error ? describeFailure(error) : say(state);

  return (
    <Page
      hasOwnScrolling={hasRows}
      script={{
        title: say("history.title"),
        message,
        stage: message.text,
        isWaiting,
        main: error && retryAction(history.refetch),
        flanks: hasRows && stepActions(step),
        inline: rows,
        onBack: navigation.goBack,
      }}
    >
      {hasRows && error && <Banner message={message} />}
      {hasRows ? (
        <FlashList
          data={rows}
          keyExtractor={({ id }) => id}
          onEndReached={() => void (hasNextPage && attempt("load more history", loadMore()))}
          renderItem={({ item }) => (
            <Column paddingBottom="$small">
              <ActionList actions={[item]} />
            </Column>
          )}
        />
      ) : (
        <Statement icon="history" message={message} />
      )}
    </Page>
  );
}
