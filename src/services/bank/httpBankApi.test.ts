import { UnreachableError } from "./bankApi";
import { createHttpBankApi } from "./httpBankApi";

// What the real server answers is covered by sandbox/bankApiContract.test.ts.
const fetchStub = jest.fn();
const api = createHttpBankApi("https://server.invalid");

function answer(status: number, body: string): void {
  fetchStub.mockResolvedValue({ status, ok: status < 300, json: async () => JSON.parse(body) });
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchStub.mockReset();
});

describe("the HTTP BankApi on a bad network", () => {
  it.each([
    ["a Wi-Fi login page", 200, "<html>"],
    ["an answer of another shape", 200, '[{"id":1}]'],
    ["a proxy's error page", 502, "<html>"],
  ])("treats %s as no answer", async (_name, status, body) => {
    answer(status, body);
    await expect(api.cards()).rejects.toBeInstanceOf(UnreachableError);
  });

  it("treats a gateway's bare 401 as a refused token", async () => {
    answer(401, "");
    await expect(api.cards()).rejects.toMatchObject({ code: "unauthorized" });
  });

  it("aborts a call after 8 s", async () => {
    fetchStub.mockReturnValue(new Promise(() => undefined));
    const failure = api.cards().catch((error) => error);
    const { signal } = fetchStub.mock.calls[0][1];
    await jest.advanceTimersByTimeAsync(7999);
    expect(signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(signal.aborted).toBe(true);
    expect(await failure).toBeInstanceOf(UnreachableError);
  });

  it("keeps the position out of its errors", async () => {
    fetchStub.mockImplementation(async (url) => Promise.reject(new Error(`Cannot reach ${url}`)));
    const error = await api
      .nearbyAtms({ lat: 40.4168, lon: -3.7038 }, false)
      .catch((failure) => failure);
    expect([error.message, error.stack, error.cause].join()).not.toContain("40.4168");
  });
});
