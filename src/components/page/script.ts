import type { TGlyphName } from "@components/Glyph";
import type { TCommand } from "@voice/command";
import type { IPhrase } from "@voice/phrase";

/** One thing that the user can do. Its button, its command and its mention all come from this. */
export interface IAction {
  id: string;
  label: IPhrase;
  /** A rejection is shown and spoken with its reason. */
  run(): unknown;
  icon?: TGlyphName;
  /** Shown under the label, and read with it by a screen reader. */
  detail?: IPhrase;
  commands?: readonly TCommand[];
  /** What to say to pick it, when that is not just its label. */
  names?: readonly IPhrase[];
  /** A row's place in its list, from 1, and a card's digits, so that either can be said. */
  position?: number;
  digits?: string;
  /** Named when the screen opens (the default), only in help, or not at all. */
  mention?: "intro" | "help" | "never";
  isDestructive?: boolean;
  /** It moves money or ends a trip, so it ignores presses for a moment after it appears. */
  isConfirmation?: boolean;
}

export type TMaybeAction = IAction | false | null | undefined;

/** What a screen says and offers, declared once. */
export interface IScript {
  title: IPhrase;
  /** Said after the title. */
  message?: IPhrase | null;
  /** When this changes, the message is said again. */
  stage?: string;
  /** Its content is still on the way, so its actions are not named yet. */
  isWaiting?: boolean;
  /** Docked at the bottom. */
  main?: TMaybeAction;
  /** Round buttons on either side of the main action, or sharing its place when there is none. */
  flanks?: readonly [IAction, IAction] | false;
  /** Drawn by the screen itself, such as the rows of a list. */
  inline?: readonly TMaybeAction[];
  /** Drawn as a list under the screen's own content. */
  others?: readonly TMaybeAction[];
  /** Absent where there is no way back. */
  onBack?: (() => void) | false;
  /** Said before the list of actions, on "help". */
  help?: IPhrase;
  /** Trip screens have fresher things to say than their message. */
  onRepeat?(): void;
  onHelp?(): void;
  onAmount?(euros: number): unknown;
  onDictation?(text: string): void;
}

export function offered(actions: readonly TMaybeAction[] = []): IAction[] {
  return actions.filter((action): action is IAction => Boolean(action));
}

export function actionsOf({ main, flanks, inline = [], others = [] }: IScript): IAction[] {
  return offered([main, ...(flanks || []), ...inline, ...others]);
}
