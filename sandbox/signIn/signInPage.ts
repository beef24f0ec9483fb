import { DEFAULT_PREFERENCES, languageSchema, type Language } from "@domain/user";

import { bankTexts } from "../bankTexts";

const STYLE = `
  :root { color-scheme: light dark; --ink: #111; --paper: #fff; }
  @media (prefers-color-scheme: dark) { :root { --ink: #fff; --paper: #111; } }
  body { margin: 0; color: var(--ink); background: var(--paper); font: 1.5rem/1.4 system-ui, sans-serif; }
  main { max-width: 32rem; margin: 0 auto; padding: 2rem 1.25rem; overflow-wrap: anywhere; }
  h1 { font-size: 2.25rem; line-height: 1.15; }
  button { width: 100%; min-height: 5rem; margin-top: 1rem; padding: 1rem; border: 2px solid var(--ink);
    border-radius: 1rem; color: var(--paper); background: var(--ink); font: inherit; font-weight: 700; }
  button:active { color: var(--ink); background: var(--paper); }
  button:focus-visible { outline: 4px solid var(--ink); outline-offset: 4px; }`;

/** The first of the `ui_locales` that the bank speaks. */
export function pageLanguage(uiLocales: unknown): Language {
  const offered = String(uiLocales)
    .split(" ")
    .map((tag) => languageSchema.safeParse(tag.split("-")[0].toLowerCase()).data);
  return offered.find(Boolean) ?? DEFAULT_PREFERENCES.language;
}

// The pages hold only our own translations, and nothing from the request.
function page(language: Language, content: string): string {
  const title = bankTexts(language).signInTitle;
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body><main><h1>${title}</h1>${content}</main></body>
</html>`;
}

export function signInPage(language: Language): string {
  const { signInNotice, signInButton } = bankTexts(language);
  const form = `<form method="post"><button type="submit">${signInButton}</button></form>`;
  return page(language, `<p>${signInNotice}</p>${form}`);
}

export function signInFailedPage(language: Language): string {
  return page(language, `<p>${bankTexts(language).signInFailed}</p>`);
}
