import type { Position } from "@domain/geometry";
import { LOCAL_START } from "@services/bank/localTown";
import type { LocationObject, LocationTaskOptions } from "expo-location";
import { AppState, type AppStateStatus } from "react-native";

type TPermission = "unasked" | "granted" | "approximate" | "denied";
type TTask = (body: { data: { locations: LocationObject[] }; error: null }) => Promise<void>;

interface IFakeFix extends Position {
  accuracyM?: number;
  speedMps?: number;
  headingDeg?: number;
}

const initialState = () => ({
  /** Null when the phone gets no fix. */
  position: LOCAL_START as Position | null,
  locationPermission: "granted" as TPermission,
  /** What the user answers to the system's prompts. */
  locationAnswer: "granted" as TPermission,
  allowsBackgroundLocation: true,
  /** The system prompts raised so far. */
  prompts: [] as ("location" | "backgroundLocation")[],
  areLocationServicesOn: true,
  /** The options of the running location task, or null when it is stopped. */
  tracking: null as LocationTaskOptions | null,
  isScreenKeptAwake: false,
  isOnline: true,
  reachabilityUrl: null as string | null,
  languages: ["en"],
  storage: new Map<string, string>(),
  secureStorage: new Map<string, string>(),
  isSecureStorageLocked: false,
  initialLink: null as string | null,
  openedUrls: [] as string[],
  /** Who signs in on the bank's page. Null closes the page. */
  signsInAs: "Ana" as string | null,
  signInPages: [] as string[],
});

const noListeners = () => ({
  network: new Set<() => void>(),
  appState: new Set<(state: AppStateStatus) => void>(),
  links: new Set<(event: { url: string }) => void>(),
  tasks: new Set<TTask>(),
  headings: new Set<(heading: object) => void>(),
  gravity: new Set<(sample: object) => void>(),
});

function toLocation({ lat, lon, accuracyM = 4, speedMps, headingDeg }: IFakeFix): LocationObject {
  const coords = { latitude: lat, longitude: lon, altitude: null, altitudeAccuracy: null };
  return {
    coords: {
      ...coords,
      accuracy: accuracyM,
      speed: speedMps ?? null,
      heading: headingDeg ?? null,
    },
    timestamp: Date.now(),
  };
}

function createPlatformDevice() {
  return {
    ...initialState(),
    listeners: noListeners(),
    appState: "active" as AppStateStatus,
    codesIssued: 0,
    /** Moves the phone. While tracking, the fix goes to the background task, whose end is awaited. */
    async moveTo(fix: IFakeFix): Promise<void> {
      this.position = fix;
      if (!this.tracking) return;
      const body = { data: { locations: [toLocation(fix)] }, error: null };
      await Promise.all([...this.listeners.tasks].map((task) => task(body)));
    },
    point(trueHeading: number, held: "flat" | "upright"): void {
      this.listeners.headings.forEach((listener) => listener({ trueHeading, accuracy: 3 }));
      const sample = held === "flat" ? { x: 0, y: 0, z: -1 } : { x: 0, y: -1, z: 0 };
      this.listeners.gravity.forEach((listener) => listener(sample));
    },
    setOnline(isOnline: boolean): void {
      this.isOnline = isOnline;
      this.listeners.network.forEach((listener) => listener());
    },
    setAppState(state: AppStateStatus): void {
      this.appState = state;
      this.listeners.appState.forEach((listener) => listener(state));
    },
    openLink(url: string): void {
      this.listeners.links.forEach((listener) => listener({ url }));
    },
    /** A one-time code that the local stand-in accepts. */
    newCode(name: string): string {
      return `local-${name}-${++this.codesIssued}`;
    },
    /** The app's process dies: its listeners go, while storage and the location task stay. */
    killApp(): void {
      this.listeners = noListeners();
      this.isScreenKeptAwake = false;
    },
    /** A new phone. An app that has booted keeps its listeners. */
    reset(): void {
      Object.assign(this, initialState());
      this.setOnline(true);
      // A return to the app is what makes it read the permissions again.
      this.setAppState("background");
      this.setAppState("active");
    },
  };
}

// One phone outlives `jest.resetModules()`, which is how tests restart the app.
const shared = globalThis as { platformDevice?: ReturnType<typeof createPlatformDevice> };
export const platformDevice = (shared.platformDevice ??= createPlatformDevice());
const mockDevice = platformDevice;
const mockToLocation = toLocation;

function mockSubscribe<TListener>(listeners: Set<TListener>, listener: TListener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

Object.defineProperty(AppState, "currentState", {
  get: () => mockDevice.appState,
  configurable: true,
});
AppState.addEventListener = (type, listener) => {
  if (type === "change") mockDevice.listeners.appState.add(listener);
  return { remove: () => void mockDevice.listeners.appState.delete(listener) };
};

jest.mock("expo-location", () => {
  const permission = async () => ({
    status: {
      unasked: "undetermined",
      denied: "denied",
      granted: "granted",
      approximate: "granted",
    }[mockDevice.locationPermission],
    ios: { accuracy: mockDevice.locationPermission === "approximate" ? "reduced" : "full" },
  });
  return {
    Accuracy: { High: 4, BestForNavigation: 6 },
    ActivityType: { Fitness: 3 },
    PermissionStatus: { GRANTED: "granted", UNDETERMINED: "undetermined", DENIED: "denied" },
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync() {
      if (mockDevice.locationPermission === "unasked") {
        mockDevice.prompts.push("location");
        mockDevice.locationPermission = mockDevice.locationAnswer;
      }
      return permission();
    },
    async requestBackgroundPermissionsAsync() {
      mockDevice.prompts.push("backgroundLocation");
      return { granted: mockDevice.allowsBackgroundLocation };
    },
    getCurrentPositionAsync: () =>
      new Promise((resolve) => mockDevice.position && resolve(mockToLocation(mockDevice.position))),
    async startLocationUpdatesAsync(_name: string, options: LocationTaskOptions) {
      if (mockDevice.appState === "background") throw new Error("Not allowed in the background");
      if (!mockDevice.areLocationServicesOn) throw new Error("Location services are off");
      mockDevice.tracking = options;
    },
    watchHeadingAsync: async (listener: () => void) =>
      mockSubscribe(mockDevice.listeners.headings, listener),
    hasStartedLocationUpdatesAsync: async () => mockDevice.tracking !== null,
    async stopLocationUpdatesAsync() {
      mockDevice.tracking = null;
    },
  };
});

jest.mock("expo-sensors", () => ({
  Accelerometer: {
    setUpdateInterval: () => undefined,
    addListener: (listener: () => void) => mockSubscribe(mockDevice.listeners.gravity, listener),
  },
}));

jest.mock("expo-task-manager", () => ({
  defineTask: (_name: string, task: TTask) => mockDevice.listeners.tasks.add(task),
}));

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async () => void (mockDevice.isScreenKeptAwake = true),
  deactivateKeepAwake: async () => void (mockDevice.isScreenKeptAwake = false),
}));

jest.mock("@react-native-community/netinfo", () => ({
  configure: (options: { reachabilityUrl: string }) =>
    (mockDevice.reachabilityUrl = options.reachabilityUrl),
  addEventListener(listener: (state: object) => void) {
    const report = () => listener({ isConnected: mockDevice.isOnline, isInternetReachable: null });
    mockDevice.listeners.network.add(report);
    report();
  },
}));

jest.mock("@react-native-async-storage/async-storage", () => ({
  getItem: async (key: string) => mockDevice.storage.get(key) ?? null,
  setItem: async (key: string, value: string) => void mockDevice.storage.set(key, value),
  removeItem: async (key: string) => void mockDevice.storage.delete(key),
  multiRemove: async (keys: string[]) => keys.forEach((key) => mockDevice.storage.delete(key)),
}));

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  async getItemAsync(key: string) {
    if (mockDevice.isSecureStorageLocked) throw new Error("The keychain is locked");
    return mockDevice.secureStorage.get(key) ?? null;
  },
  setItemAsync: async (key: string, value: string) => void mockDevice.secureStorage.set(key, value),
  deleteItemAsync: async (key: string) => void mockDevice.secureStorage.delete(key),
}));

jest.mock("expo-localization", () => ({
  getLocales: () =>
    mockDevice.languages.map((languageCode) => ({
      languageCode,
      languageTag: `${languageCode}-${languageCode === "en" ? "GB" : "ES"}`,
    })),
}));

jest.mock("expo-linking", () => ({
  createURL: (path: string) => `atmfinder://${path}`,
  getInitialURL: async () => mockDevice.initialLink,
  addEventListener: (_type: string, listener: () => void) =>
    mockDevice.listeners.links.add(listener),
  openURL: async (url: string) => mockDevice.openedUrls.push(url),
}));

jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual<typeof import("node:crypto")>("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest("base64"),
  };
});

// Only the browser is faked, so expo-auth-session's own PKCE and state check run in tests.
jest.mock("expo-web-browser", () => ({
  maybeCompleteAuthSession: () => ({ type: "failed" }),
  async openAuthSessionAsync(url: string, returnUrl: string) {
    mockDevice.signInPages.push(url);
    if (mockDevice.signsInAs === null) return { type: "cancel" };
    const state = new URL(url).searchParams.get("state");
    return {
      type: "success",
      url: `${returnUrl}?code=${mockDevice.newCode(mockDevice.signsInAs)}&state=${state}`,
    };
  },
}));
