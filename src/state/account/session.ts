import { attempt } from "@config/logger";
import { serviceInfoSchema, type ServiceInfo } from "@domain/service";
import { userSchema, type Session } from "@domain/user";
import { isRefusal } from "@services/bank/bankApi";
import { openBankSignInPage } from "@services/bankSignInPage";
import { clearPersonalValues, storedValue } from "@storage/storedValue";
import { sentences, type IPhrase } from "@voice/phrase";

import { describeFailure } from "../failure";
import { localize } from "../localize";
import { choosePlace } from "../position";
import { useSettings } from "../settings";
import { catchUp, forgetTrip } from "../trip/continuity";
import { useTrip } from "../trip/tripStore";
import { announce } from "../voice/announcer";
import { bank, currentToken, whenTokenIsRefused } from "./bank";
import { forgetUnsentPreferences, reconcilePreferences } from "./preferences";
import { isSignedIn, useSession } from "./sessionStore";
import { shortcutCode } from "./shortcutLink";

export { useSession };

const storedUser = storedValue("user", userSchema);
const storedService = storedValue("service", serviceInfoSchema);

/** The session behind `waitingShortcut`. It is not used or stored until the user agrees. */
let waitingSession: Session | null = null;
let lastShortcutCode: string | null = null;

function tell(message: () => IPhrase): void {
  announce({
    topic: "account",
    priority: "screen",
    channel: "screen",
    compose: () => ({ phrase: message() }),
  });
}

function describeAccount(): IPhrase {
  const name = useSession.getState().user?.name;
  return name ? localize("account.signedInAs", { name }) : localize("account.signedIn");
}

async function revoke(token: string | null): Promise<void> {
  if (token) await attempt("revoke the token", bank().signOut(token));
}

function forgetPerson(): Promise<void> {
  forgetTrip();
  forgetUnsentPreferences();
  choosePlace(null);
  return clearPersonalValues();
}

function enter({ token, user }: Session): void {
  const { ownerId } = useSession.getState();
  void attempt("read the token", currentToken()).then((old) => revoke(old === token ? null : old));
  if (ownerId !== null && ownerId !== user.id) void forgetPerson();
  bank().setToken(token);
  void storedUser.write(user);
  useSession.setState({ status: "signedIn", user, ownerId: user.id, notice: null });
  reconcilePreferences(user);
  // Said aloud, because a link can carry anyone's code.
  tell(describeAccount);
  catchUp();
}

function onTokenRefused(): void {
  if (!isSignedIn()) return;
  const isGuiding = useTrip.getState().phase === "guiding";
  bank().setToken(null);
  useSession.setState({
    status: "signedOut",
    user: null,
    notice: () =>
      sentences(localize("account.sessionEnded"), isGuiding && localize("account.directionsGoOn")),
  });
}

async function fetchService(): Promise<ServiceInfo> {
  const service = await bank().serviceInfo();
  useSession.setState({ service });
  void storedService.write(service);
  return service;
}

/** Reads the phone's own storage, and never waits for the network. */
export async function restoreSession(): Promise<void> {
  whenTokenIsRefused(onTokenRefused);
  const [user, service] = await Promise.all([storedUser.read(), storedService.read()]);
  useSession.setState({ service, ownerId: user?.id ?? null });
  // An iPhone's keychain outlives the app, so a token without a user is from an earlier install.
  if (!user) return bank().setToken(null);
  const hasToken = await currentToken().then(Boolean, () => true);
  if (hasToken) useSession.setState({ status: "signedIn", user });
}

/** Brings the bank's details and the user's preferences up to date, if the server can be reached. */
export async function refreshAccount(): Promise<void> {
  void attempt("fetch the bank's details", fetchService());
  if (!isSignedIn()) return;
  const settings = useSettings.getState();
  const user = await attempt("fetch the user", bank().me());
  if (!user || user.id !== useSession.getState().user?.id) return;
  useSession.setState({ user });
  void storedUser.write(user);
  // A change made meanwhile is newer than this answer.
  if (useSettings.getState() === settings) reconcilePreferences(user);
}

/** Call it straight from a press: a browser opens the bank's page only then. It never rejects. */
export async function signInWithBank(): Promise<void> {
  const { status, service } = useSession.getState();
  if (status !== "signedOut") return;
  useSession.setState({ status: "signingIn", notice: null });
  let notice = (): IPhrase => localize("account.pageClosed");
  try {
    const { signIn } = service ?? (await fetchService());
    const request = await openBankSignInPage(signIn, useSettings.getState().language);
    if (request) return enter(await bank().signIn(request));
  } catch (error) {
    notice = () => describeFailure(error);
  }
  if (!isSignedIn()) useSession.setState({ status: "signedOut", notice });
}

/** The phone forgets the user at once. Offline, the token is left to expire on the server. */
export async function signOut(): Promise<void> {
  const token = attempt("read the token", currentToken());
  declineShortcut();
  bank().setToken(null);
  useSession.setState({
    status: "signedOut",
    user: null,
    ownerId: null,
    notice: () => localize("account.signedOut"),
  });
  void token.then(revoke);
  await forgetPerson();
}

function enterByShortcut(session: Session): void {
  enter(session);
  useSession.setState(({ shortcutCount }) => ({ shortcutCount: shortcutCount + 1 }));
}

function onShortcutFailed(error: unknown): void {
  const reason = (): IPhrase =>
    isRefusal(error, "signInRefused")
      ? localize("account.shortcutRefused")
      : describeFailure(error);
  if (isSignedIn()) tell(() => sentences(reason(), describeAccount()));
  else useSession.setState({ status: "signedOut", notice: reason });
}

/** Signs in with the code in the banking app's link. Someone else's code waits for a yes. */
export async function followLink(url: string): Promise<void> {
  const code = shortcutCode(url);
  if (code === null || code === lastShortcutCode) return;
  lastShortcutCode = code;
  if (!isSignedIn()) useSession.setState({ status: "signingIn" });
  try {
    const session = await bank().signIn({ code });
    const { ownerId } = useSession.getState();
    declineShortcut();
    if (ownerId === null || ownerId === session.user.id) return enterByShortcut(session);
    waitingSession = session;
    useSession.setState({
      status: isSignedIn() ? "signedIn" : "signedOut",
      waitingShortcut: { name: session.user.name },
    });
  } catch (error) {
    lastShortcutCode = null;
    onShortcutFailed(error);
  }
}

function takeWaitingSession(): Session | null {
  const session = waitingSession;
  waitingSession = null;
  useSession.setState({ waitingShortcut: null });
  return session;
}

export function acceptShortcut(): void {
  const session = takeWaitingSession();
  if (session) enterByShortcut(session);
}

export function declineShortcut(): void {
  void revoke(takeWaitingSession()?.token ?? null);
}
