@import "./theme.css";
@import "./map.css";
@import "./transcript.css";

body {
  display: grid;
  grid-template: "phone header" auto "phone panel" minmax(0, 1fr) / auto minmax(0, 1fr);
  gap: 16px 28px;
  max-width: 1600px;
  height: 100vh;
  min-height: 820px;
  margin: 0 auto;
  padding: 20px 28px;
}

header {
  grid-area: header;
}

header,
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
}

header > :first-child {
  flex: 1 1 380px;
}

header p,
.heading p {
  color: var(--quiet);
}

.badge {
  padding: 4px 14px;
  border-radius: 999px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1rem;
  vertical-align: 0.25em;
}

.phone {
  position: sticky;
  top: 20px;
  grid-area: phone;
  height: calc(100vh - 40px);
  min-height: 568px;
  width: 410px;
  max-width: 100%;
  max-height: 864px;
  overflow: hidden;
  border: 10px solid var(--bezel);
  border-radius: 40px;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  grid-area: panel;
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 6fr) minmax(0, 5fr);
  gap: 16px;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 18px 20px;
  border-radius: 24px;
  background: var(--card);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.card .buttons > * {
  flex: 1 1 auto;
}

.machine {
  grid-column: 1 / -1;
  flex-flow: row wrap;
  align-items: end;
  gap: 12px 20px;
}

.machine > * {
  display: grid;
  flex: 1 1 220px;
  gap: 8px;
}

.machine-keys {
  flex: 2 1 520px;
}

.machine .buttons > * {
  flex: 1 1 124px;
}

#machine-screen {
  display: grid;
  align-content: center;
  min-height: 68px;
  padding: 8px 16px;
  border-radius: 14px;
  background: #06210f;
  color: #b5f5cc;
  font-weight: 700;
}

#notice {
  position: fixed;
  inset: 20px 28px auto auto;
  max-width: min(480px, 100% - 56px);
  border-radius: 16px;
  background: var(--ink);
  color: var(--ground);
  pointer-events: none;
}

#notice:not(:empty) {
  padding: 14px 20px;
}

@media (max-width: 1240px) {
  body {
    height: auto;
  }

  .panel {
    grid-template: none / minmax(0, 1fr);
  }

  .street figure,
  #transcript-box {
    flex: none;
    height: 320px;
  }
}

@media (max-width: 820px) {
  body {
    grid-template: "header" "phone" "panel" / minmax(0, 1fr);
    padding: 12px;
  }

  .phone {
    position: static;
    justify-self: center;
  }
}
