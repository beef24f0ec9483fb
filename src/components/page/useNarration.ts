import { localize } from "@state/localize";
import { clearPage, sayMessage, sayTitle, useFeedback } from "@state/page/feedback";
import { useAssistive } from "@state/voice/assistive";
import { sentences } from "@voice/phrase";
import { useEffect, useLayoutEffect, useRef, type RefObject } from "react";

import { introductionOptions } from "./narration";
import type { IScript } from "./script";

const PATIENCE_MS = 1500;

/** Says the title and actions when the screen opens, and its message whenever the stage changes. */
export function useNarration(
  script: RefObject<IScript>,
  stage: string | undefined,
  isActive: boolean,
): void {
  const optionsSaid = useRef<string>(undefined);
  const retellings = useFeedback((feedback) => feedback.retellings);

  useLayoutEffect(() => {
    if (!isActive) return;
    optionsSaid.current = undefined;
    // A screen reader says the title itself, when the heading takes focus.
    if (!useAssistive.getState().isScreenReaderOn) sayTitle(() => script.current.title);
    return clearPage;
  }, [isActive, script]);

  useLayoutEffect(() => {
    if (!isActive) return;
    sayMessage(() => {
      const options = introductionOptions(script.current);
      const areNew = options?.speech !== optionsSaid.current;
      optionsSaid.current = options?.speech;
      return sentences(script.current.message, areNew && options);
    });
  }, [isActive, retellings, script, stage]);

  const isBusy = useFeedback(({ busyActionId }) => busyActionId !== null);
  useEffect(() => {
    if (!isActive || !isBusy) return;
    const timer = setTimeout(() => sayMessage(() => localize("page.pleaseWait")), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isActive, isBusy]);
}
