import type { IStandIn, IStandInState } from "../standIn/standInTypes";
import { findPhone, setText, showNotice } from "./page";

export interface IControl {
  button: HTMLElement;
  /** What must happen before the control can be used, if anything. */
  obstacle?(state: IStandInState): string | null;
  label?(state: IStandInState): string;
  act(phone: IStandIn): unknown;
}

/** A control that cannot be used keeps its focus, and says why when it is pressed. */
export function connectControl({ button, obstacle, act }: IControl): void {
  button.addEventListener("click", async () => {
    const phone = findPhone();
    if (!phone) return;
    const reason = obstacle?.(phone.state());
    showNotice(reason ?? "");
    if (reason) return;
    try {
      await act(phone);
    } catch (error) {
      showNotice((error as Error).message);
    }
  });
}

export function refreshControl({ button, obstacle, label }: IControl, state: IStandInState): void {
  button.setAttribute("aria-disabled", String(Boolean(obstacle?.(state))));
  if (label) setText(button, label(state));
}
