import { attempt } from "@config/logger";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

/** Everything in AsyncStorage. Raise a version when older data would be misread: it is then ignored. */
const SHELVES = {
  settings: { key: "atmfinder.settings", version: 1, isPersonal: false },
  service: { key: "atmfinder.service", version: 1, isPersonal: false },
  user: { key: "atmfinder.user", version: 1, isPersonal: true },
  atmList: { key: "atmfinder.atmList", version: 1, isPersonal: true },
  trip: { key: "atmfinder.trip", version: 1, isPersonal: true },
} as const;

/** Nothing here rejects: a full or damaged store must not stop a trip. */
interface IStoredValue<TValue> {
  /** Null when it is missing, damaged or of another version. */
  read(): Promise<TValue | null>;
  write(value: TValue): Promise<void>;
  clear(): Promise<void>;
}

export function storedValue<TValue>(
  shelf: keyof typeof SHELVES,
  schema: z.ZodType<TValue>,
): IStoredValue<TValue> {
  const { key, version } = SHELVES[shelf];
  const envelopeSchema = z.object({ version: z.literal(version), value: schema });
  const parse = (json: string | null): TValue | null =>
    json === null ? null : envelopeSchema.parse(JSON.parse(json)).value;
  return {
    read: () => attempt(`read ${key}`, AsyncStorage.getItem(key).then(parse)),
    async write(value) {
      await attempt(`write ${key}`, AsyncStorage.setItem(key, JSON.stringify({ version, value })));
    },
    async clear() {
      await attempt(`clear ${key}`, AsyncStorage.removeItem(key));
    },
  };
}

export async function clearPersonalValues(): Promise<void> {
  const keys = Object.values(SHELVES).flatMap(({ key, isPersonal }) => (isPersonal ? [key] : []));
  await attempt("clear personal data", AsyncStorage.multiRemove(keys));
}
