import { createSandboxClient } from "../sandboxClient";
import type { IStandIn } from "../standIn/standInTypes";

const NOTICE_MS = 8000;

export const sandbox = createSandboxClient(location.origin);

export function byId<T extends Element = HTMLElement>(id: string): T {
  return document.querySelector<T>(`#${id}`)!;
}

export const frame = byId<HTMLIFrameElement>("app");

/** Undefined while the app's page is loading. */
export function findPhone(): IStandIn | undefined {
  return frame.contentWindow?.standIn;
}

/** Leaves unchanged text alone, so that a screen reader does not say it again. */
export function setText(element: Element, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}

let noticeTimer: number | undefined;

export function showNotice(text: string): void {
  byId("notice").textContent = text;
  clearTimeout(noticeTimer);
  noticeTimer = window.setTimeout(() => byId("notice").replaceChildren(), NOTICE_MS);
}
