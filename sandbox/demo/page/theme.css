@font-face {
  font-family: "Atkinson Hyperlegible Next";
  src: url("../../../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf");
}

@font-face {
  font-family: "Atkinson Hyperlegible Next";
  font-weight: 700;
  src: url("../../../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf");
}

:root {
  color-scheme: light dark;
  --ground: light-dark(#e9ebec, #141517);
  --card: light-dark(#ffffff, #232428);
  --ink: light-dark(#141517, #f4f5f6);
  --quiet: light-dark(#41464c, #c3c7cc);
  --line: light-dark(#6f767d, #8b9198);
  --road: light-dark(#ffffff, #3a3c42);
  --accent: light-dark(#0b5a34, #7fe0a5);
  --on-accent: light-dark(#ffffff, #06210f);
  --tint: light-dark(#dff1e6, #1b3527);
  --danger: light-dark(#9b1c1c, #ffb4a9);
  --bezel: light-dark(#141517, #3a3c42);
  background: var(--ground);
  color: var(--ink);
  font:
    1rem/1.35 "Atkinson Hyperlegible Next",
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

h1 {
  font-size: 1.75rem;
}

h2 {
  font-size: 1.25rem;
}

a {
  color: inherit;
}

:focus-visible {
  outline: 3px solid var(--ink);
  outline-offset: 2px;
}

button,
input {
  min-height: 46px;
  padding: 0 14px;
  border: 2px solid var(--line);
  border-radius: 999px;
  background: var(--card);
  color: var(--ink);
  font: inherit;
}

::placeholder {
  color: var(--quiet);
}

button {
  font-weight: 700;
  cursor: pointer;
}

button:hover {
  background: var(--tint);
}

button:active {
  scale: 0.97;
}

button.main {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

button[aria-disabled="true"] {
  border-color: transparent;
  background: var(--ground);
  color: var(--quiet);
  font-weight: 400;
  cursor: not-allowed;
}
