import { useSession } from "@state/account/session";
import { useLocalize } from "@state/localize";
import type { IPhrase } from "@voice/phrase";

/** Nobody may walk into traffic believing that invented streets or money are real. */
export function useDemoNotice(): IPhrase | null {
  const say = useLocalize();
  const service = useSession((session) => session.service);
  if (service?.isDemoTown) return say("app.demoTown");
  return service?.isSandbox ? say("app.demoBank") : null;
}
