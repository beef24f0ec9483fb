import type { TPhoneOutput } from "./standInTypes";

/** Replaces a property that the browser defines as read-only. */
export function override(owner: object, name: string, value: unknown): void {
  Object.defineProperty(owner, name, { value, configurable: true });
}

/** Sends an event to listeners and to the `on…` handler, as the browser's own objects do. */
export function fire(target: EventTarget, type: string, fields: object = {}): void {
  const event = Object.assign(new Event(type), fields);
  Reflect.get(target, `on${type}`)?.call(target, event);
  target.dispatchEvent(event);
}

export function report(output: TPhoneOutput): void {
  window.top?.onPhoneEvent?.({ ...output, atMs: Date.now() });
}
