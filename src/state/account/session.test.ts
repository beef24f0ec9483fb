import { createHash } from "node:crypto";

import {
  app,
  heard,
  killApp,
  local,
  phone,
  restartApp,
  session,
  setOff,
  settle,
  signIn,
  trip,
  startAfreshInEachTest,
  wait,
} from "@test/runningApp";

startAfreshInEachTest();

const OFFLINE = { error: new Error("offline") };
const storedToken = () => [...phone.secureStorage.values()][0];
const shortcut = (name: string) => `atmfinder://shortcut?code=${phone.newCode(name)}`;

async function open(url: string): Promise<void> {
  phone.openLink(url);
  await wait(1);
}

async function isAccepted(token: string): Promise<boolean> {
  local.setToken(token);
  return local.me().then(Boolean, () => false);
}

describe("signing in", () => {
  it("opens the bank's page with PKCE in the user's language, and says whose account it is", async () => {
    phone.languages = ["fr", "eu", "es"];
    const exchange = jest.spyOn(local, "signIn");
    await app.boot();
    await app.signInWithBank();
    await wait(1);
    const page = new URL(phone.signInPages[0]).searchParams;
    const { codeVerifier, redirectUri } = exchange.mock.calls[0][0];
    expect(page.get("ui_locales")).toBe("eu");
    expect(page.get("code_challenge")).toBe(
      createHash("sha256").update(codeVerifier!).digest("base64url"),
    );
    expect(redirectUri).toBe("atmfinder://signed-in");
    expect(heard()).toContain("Ana");
  });

  it("keeps the token in the secure store alone, and stays signed in after an offline restart", async () => {
    await signIn();
    expect([...phone.storage.values()].join()).not.toContain(storedToken());
    local.setFault("all", { delayMs: 60_000 });
    await restartApp();
    expect(session()).toMatchObject({
      status: "signedIn",
      user: { name: "Ana" },
      service: { bankName: "Banco Local" },
    });
  });

  it("says why it did not work", async () => {
    await app.boot();
    phone.signsInAs = null;
    await app.signInWithBank();
    expect(session().notice?.().text).toContain("page closed");
    phone.signsInAs = "Ana";
    local.setFault("signIn", OFFLINE);
    await app.signInWithBank();
    expect(session().status).toBe("signedOut");
    expect(session().notice?.().text).toContain("did not answer");
  });

  it("does not sign out when the secure store cannot be read", async () => {
    await signIn();
    phone.isSecureStorageLocked = true;
    await restartApp();
    expect(session().status).toBe("signedIn");
    phone.isSecureStorageLocked = false;
    expect(await app.bank().cards()).toHaveLength(2);
  });

  it("discards a token left by an earlier install", async () => {
    await signIn();
    phone.storage.clear();
    await restartApp();
    expect(session().status).toBe("signedOut");
    expect(storedToken()).toBeUndefined();
  });

  it("returns to Sign-in with a notice when the token is refused", async () => {
    await signIn();
    local.revokeTokens();
    await expect(app.bank().cards()).rejects.toMatchObject({ code: "unauthorized" });
    expect(session().notice?.().text).toBe("Your session has ended. Sign in again.");
    expect(storedToken()).toBeUndefined();
  });

  it("ignores a late refusal of the previous token", async () => {
    await signIn();
    local.setFault("cards", { delayMs: 3000 });
    const slowCall = app
      .bank()
      .cards()
      .catch((error) => error.code);
    await open(shortcut("Ana"));
    await wait(3);
    expect(await slowCall).toBe("unauthorized");
    expect(session().status).toBe("signedIn");
  });

  it("checks the connection against our own server", async () => {
    await app.boot();
    expect(phone.reachabilityUrl).toBe("http://localhost:8080/health");
  });
});

describe("signing out", () => {
  it("revokes the token, stops the trip and leaves nothing personal", async () => {
    await setOff();
    const token = storedToken();
    await app.storedAtmList.write({
      fetchedAt: "",
      centerLat: 1,
      centerLon: 2,
      stepFree: false,
      atms: [],
    });
    await app.signOut();
    heard();
    await wait(5);
    expect(await isAccepted(token)).toBe(false);
    expect([...phone.storage.keys()].sort()).toEqual(["atmfinder.service", "atmfinder.settings"]);
    expect([storedToken(), trip().phase, phone.tracking, heard()]).toEqual([
      undefined,
      "none",
      null,
      "",
    ]);
  });

  it("works offline, and the reservation is found at the next sign-in", async () => {
    await setOff();
    local.setFault("all", OFFLINE);
    await app.signOut();
    expect(session().status).toBe("signedOut");
    local.setFault("all", null);
    await signIn();
    expect(trip().phase).toBe("reserved");
  });
});

describe("the banking app's shortcut", () => {
  it("signs in from a cold start", async () => {
    phone.initialLink = shortcut("Ana");
    await app.boot();
    await wait(1);
    expect(session()).toMatchObject({ status: "signedIn", shortcutCount: 1 });
    expect(heard()).toBe("Signed in as Ana.");
  });

  it("signs in from a warm start, once for a link that is delivered twice", async () => {
    await app.boot();
    const link = shortcut("Ana");
    phone.openLink(link);
    await open(link);
    expect(heard()).toBe("Signed in as Ana.");
  });

  it("leaves the same user's trip running", async () => {
    await setOff();
    await open(shortcut("Ana"));
    await wait(4);
    expect([session().status, session().waitingShortcut, trip().phase]).toEqual([
      "signedIn",
      null,
      "guiding",
    ]);
  });

  it("asks before replacing a user, and a no changes nothing", async () => {
    await setOff();
    const token = storedToken();
    const revoke = jest.spyOn(local, "signOut");
    await open(shortcut("Berta"));
    expect(session()).toMatchObject({ user: { name: "Ana" }, waitingShortcut: { name: "Berta" } });
    app.declineShortcut();
    await wait(3);
    expect([storedToken(), session().waitingShortcut, trip().phase]).toEqual([
      token,
      null,
      "guiding",
    ]);
    expect(await isAccepted(revoke.mock.calls[0][0])).toBe(false);
  });

  it("clears the first user on a yes", async () => {
    await setOff();
    const token = storedToken();
    await open(shortcut("Berta"));
    app.acceptShortcut();
    await wait(3);
    expect([session().user?.name, trip().phase, await isAccepted(token)]).toEqual([
      "Berta",
      "none",
      false,
    ]);
    expect([...phone.storage.values()].join()).not.toContain("Ana");
  });

  it("also asks when the first user's token has only expired", async () => {
    await setOff();
    local.revokeTokens();
    await wait(3);
    await open(shortcut("Berta"));
    expect(session()).toMatchObject({ status: "signedOut", waitingShortcut: { name: "Berta" } });
  });

  it("explains a used code, and whose account is still open", async () => {
    phone.initialLink = shortcut("Ana");
    await app.boot();
    await wait(1);
    heard();
    await restartApp();
    await wait(1);
    expect(heard()).toBe("The link from your banking app is no longer valid. Signed in as Ana.");
  });
});

describe("settings", () => {
  const settings = () => app.useSettings.getState();

  it("start in Spanish on a phone in none of the five languages", async () => {
    phone.languages = ["de"];
    await app.boot();
    expect(settings().language).toBe("es");
  });

  it("survive a restart", async () => {
    await app.boot();
    app.changeSettings({ language: "ca", isSetUp: true });
    await restartApp();
    expect(settings()).toMatchObject({ language: "ca", isSetUp: true });
  });

  it.each(["{broken", '{"version":99,"value":{"settings":{"language":"gl"},"isUnsent":false}}'])(
    "fall back to the defaults when the stored copy is %s",
    async (stored) => {
      phone.storage.set("atmfinder.settings", stored);
      await app.boot();
      expect(settings()).toMatchObject({ language: "en", stepLengthM: 0.7 });
    },
  );

  it("follow the user to a new phone, except those about the phone", async () => {
    await signIn();
    app.changeSettings({ stepLengthM: 0.5, allowsOnlineRecognition: true });
    app.changeSettings({ language: "gl" });
    await settle();
    phone.reset();
    killApp();
    await signIn();
    expect(settings()).toMatchObject({
      language: "gl",
      stepLengthM: 0.5,
      allowsOnlineRecognition: false,
    });
  });

  it("keep a change made offline over the server's older copy, across a restart", async () => {
    await signIn();
    local.setFault("all", OFFLINE);
    app.changeSettings({ stepFree: true });
    await settle();
    local.setFault("all", null);
    await restartApp();
    expect(settings().stepFree).toBe(true);
    expect(await app.bank().me()).toMatchObject({ stepFree: true });
  });
});
