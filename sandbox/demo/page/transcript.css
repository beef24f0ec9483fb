#transcript-box {
  flex: 1;
  min-height: 0;
  overflow-y: auto;
  border-radius: 14px;
}

#transcript {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 0;
  list-style: none;
}

#transcript:empty::before {
  content: "Everything that the app says and vibrates appears here. Turn your sound on, and start on the phone.";
  color: var(--quiet);
}

#transcript li {
  align-self: start;
  max-width: 94%;
  padding: 7px 12px;
  border-radius: 14px;
  background: var(--ground);
  overflow-wrap: anywhere;
}

#transcript .heard {
  align-self: end;
  background: var(--accent);
  color: var(--on-accent);
}

#transcript .vibration {
  display: flex;
  align-items: center;
  background: var(--tint);
  font-weight: 700;
}

.pulse {
  height: 12px;
  border-radius: 6px;
  background: var(--accent);
}

.pulse:last-of-type {
  margin-right: 10px;
}

#say {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 4px 8px;
}

#say label {
  grid-column: 1 / -1;
  font-weight: 700;
}
