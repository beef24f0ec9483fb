.street figure {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 6px;
  min-height: 0;
}

#map {
  flex: 1;
  width: 100%;
  min-height: 0;
  border-radius: 14px;
  background: var(--ground);
}

/* Markers are strokes of no length, so that they keep their size at any zoom. */
#map path {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.mainRoads,
.streets {
  stroke: var(--road);
  stroke-width: 6;
}

.mainRoads {
  stroke-width: 11;
}

.paths {
  stroke: var(--line);
  stroke-dasharray: 1 4;
}

#walk-line,
#ride-line {
  stroke: var(--accent);
  stroke-width: 4;
}

#ride-line {
  stroke-dasharray: 8 9;
}

#crossings {
  stroke: var(--ink);
  stroke-width: 8;
}

#map #working-atms,
#map #broken-atms {
  stroke: var(--accent);
  stroke-linecap: square;
  stroke-width: 14;
}

#map #broken-atms {
  stroke: var(--danger);
  stroke-width: 3;
}

#user-halo {
  stroke: var(--ink);
  stroke-width: 22;
}

#user {
  stroke: var(--card);
  stroke-width: 11;
}

figcaption {
  display: flex;
  flex-wrap: wrap;
  gap: 0 14px;
  color: var(--quiet);
  font-size: 0.875rem;
}

.key {
  display: flex;
  align-items: center;
  gap: 5px;
}

.key::before {
  content: "";
}

.key.user::before {
  padding: 4px;
  border: 4px solid var(--ink);
  border-radius: 50%;
}

.key.crossing::before {
  border: 4px solid var(--ink);
  border-radius: 50%;
}

.key.atm::before {
  border: 6px solid var(--accent);
}

.key.broken::before {
  content: "×" / "";
  color: var(--danger);
  font: 700 1.5rem/0 sans-serif;
}
