import type { Adapter, AdapterPayload } from "oidc-provider";

const MAX_ENTRIES = 5000;

/** Keeps one kind of the provider's short-lived records in memory. It checks expiry itself. */
export function createProviderStorage(): Adapter {
  const entries = new Map<string, AdapterPayload>();
  const findBy = (field: "uid" | "userCode", value: string): AdapterPayload | undefined =>
    [...entries.values()].find((entry) => entry[field] === value);

  return {
    async upsert(id, payload) {
      entries.set(id, payload);
      const [oldestId] = entries.keys();
      if (entries.size > MAX_ENTRIES) entries.delete(oldestId);
    },
    find: async (id) => entries.get(id),
    findByUid: async (uid) => findBy("uid", uid),
    findByUserCode: async (userCode) => findBy("userCode", userCode),
    async consume(id) {
      const entry = entries.get(id);
      if (entry) entry.consumed = Math.floor(Date.now() / 1000);
    },
    destroy: async (id) => void entries.delete(id),
    async revokeByGrantId(grantId) {
      for (const [id, entry] of entries) if (entry.grantId === grantId) entries.delete(id);
    },
  };
}
