import fc from "fast-check";

import { shortcutCode } from "./shortcutLink";

describe("the shortcut's link", () => {
  it.each([
    ["atmfinder://shortcut?code=abc", "abc"],
    ["https://atm.bank.example/shortcut?from=app&code=a%2Bb#top", "a+b"],
    ["http://127.0.0.1:8080/app/shortcut?code=abc", "abc"],
    ["atmfinder://signed-in?code=abc", null],
    ["atmfinder://shortcut?code=", null],
    ["https://atm.bank.example/other?next=/shortcut?code=abc", null],
    [`atmfinder://shortcut?code=${"a".repeat(3000)}`, null],
  ])("reads link %#", (url, code) => {
    expect(shortcutCode(url)).toBe(code);
  });

  it("returns any code unchanged, and never throws on a broken query", () => {
    fc.assert(
      fc.property(fc.string({ minLength: 1, unit: "grapheme" }), fc.string(), (code, junk) => {
        expect(shortcutCode(`atmfinder://shortcut?code=${encodeURIComponent(code)}`)).toBe(code);
        expect(() => shortcutCode(`atmfinder://shortcut?code=%${junk}`)).not.toThrow();
      }),
      { seed: 3 },
    );
  });
});
