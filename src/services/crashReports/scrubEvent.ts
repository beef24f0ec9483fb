import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

/** The SDK takes a thrown object's `name` as its type, and that could be a customer's. */
const CLASS_NAME = /^[A-Za-z.]{0,80}(?:Error|Exception)$/;
const FUNCTION_NAME = /^[A-Za-z_$?<][\w$.<>#]{0,120}$/;
const CODE_FILE = /^[^\s?#]+\.(?:[cm]?[jt]sx?|(?:js)?bundle|hbc|java|kt)$/;

const ifMatches = (text: string | undefined, pattern: RegExp): string | undefined =>
  text !== undefined && pattern.test(text) ? text : undefined;

/** A line of an error's message can be mistaken for a frame, so frames are checked too. */
function scrubFrame(frame: StackFrame): StackFrame[] {
  const filename = ifMatches(frame.filename, CODE_FILE);
  if (!filename || frame.lineno === undefined) return [];
  const { lineno, colno, in_app } = frame;
  return [{ filename, function: ifMatches(frame.function, FUNCTION_NAME), lineno, colno, in_app }];
}

/** The message goes: no pattern can tell a street or an amount from any other words. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type: ifMatches(type, CLASS_NAME) ?? "Error",
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap(scrubFrame) },
  };
}

/**
 * Builds a new event from the few fields that are known to be harmless, so that whatever a later
 * SDK adds is left out too: the kind of error, where in the code, and which build and phone model.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(scrubException) },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
  };
}
