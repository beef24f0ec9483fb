import { RefusedError } from "@domain/refusal";
import { OfflineError, UnreachableError } from "@services/bank/bankApi";
import { euros } from "@voice/measures";
import { sentences, type IPhrase } from "@voice/phrase";

import { localize } from "./localize";
import { useSettings } from "./settings";

/** The phone could not tell where it is. */
export class NoPositionError extends Error {}

function describeMaximum(maxCents: number): IPhrase {
  if (maxCents === 0) return localize("refusal.nothingLeft");
  return localize("refusal.maximum", { amount: euros(useSettings.getState().language, maxCents) });
}

/** What went wrong and what to do about it, in the user's language. */
export function describeFailure(error: unknown): IPhrase {
  if (error instanceof OfflineError) return localize("refusal.offline");
  if (error instanceof UnreachableError) return localize("refusal.unreachable");
  if (error instanceof NoPositionError) return localize("refusal.noPosition");
  if (!(error instanceof RefusedError)) return localize("refusal.unexpected");
  return sentences(
    localize(`refusal.${error.code}`),
    error.maxAmountCents !== undefined && describeMaximum(error.maxAmountCents),
  );
}
