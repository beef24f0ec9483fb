<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Accessible ATM Finder: demo</title>
    <link rel="icon" href="/app/favicon.ico" />
    <link rel="stylesheet" href="/demo/styles.css" />
    <script src="/demo/page.js" defer></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Accessible ATM Finder <span class="badge">Demo</span></h1>
        <p>
          The real app on a simulated phone. The bank and its money are invented<span
            id="town"
          ></span
          >.
        </p>
      </div>
      <div class="buttons">
        <button id="shortcut">Open from the banking app</button>
        <button id="restart">Start over</button>
      </div>
    </header>

    <section class="phone" aria-label="Simulated phone">
      <iframe id="app" title="The app" src="/app/" allow="autoplay; screen-wake-lock"></iframe>
    </section>

    <main class="panel" aria-label="Demo controls">
      <section class="card street" aria-labelledby="street-title">
        <div class="heading">
          <h2 id="street-title">On the street</h2>
          <p id="activity" role="status"></p>
        </div>
        <figure>
          <svg id="map" role="img" aria-label="Map of the streets, the route and the cash machines">
            <g id="tiles"></g>
            <path id="walk-line" />
            <path id="ride-line" />
            <path id="crossings" />
            <path id="working-atms" />
            <path id="broken-atms" />
            <path id="user-halo" />
            <path id="user" />
          </svg>
          <figcaption>
            <span class="key user">You</span>
            <span class="key crossing">Crossing</span>
            <span class="key atm">ATM</span>
            <span class="key broken">Unavailable</span>
            <a id="credit" href="https://www.openstreetmap.org/copyright" target="_blank" hidden
              >© OpenStreetMap contributors</a
            >
          </figcaption>
        </figure>
        <div class="buttons" role="group" aria-label="Move">
          <button id="walk" class="main">Walk</button>
          <button id="hurry" class="main">Walk fast</button>
          <button id="stop">Stop</button>
          <button id="ride">Ride the bus</button>
        </div>
        <div class="buttons" role="group" aria-label="Cause trouble">
          <button id="stray">Stray off the route</button>
          <button id="break">Break the ATM</button>
          <button id="offline">Go offline</button>
        </div>
      </section>

      <section class="card voice" aria-labelledby="voice-title">
        <div class="heading">
          <h2 id="voice-title">Heard and felt</h2>
          <p id="voice-state"></p>
        </div>
        <div
          id="transcript-box"
          role="log"
          aria-live="off"
          aria-labelledby="voice-title"
          tabindex="0"
        >
          <ol id="transcript"></ol>
        </div>
        <form id="say">
          <label for="utterance">Type what the user says</label>
          <input
            id="utterance"
            placeholder="For example: help"
            autocomplete="off"
            maxlength="200"
            required
          />
          <button class="main">Say it</button>
        </form>
      </section>

      <section class="card machine" aria-labelledby="machine-title">
        <div>
          <h2 id="machine-title">Cash machine</h2>
          <p id="machine-screen" role="status"></p>
        </div>
        <div class="machine-keys">
          <div class="buttons" role="group" aria-label="Withdraw">
            <button class="main" data-action="insertCard">Insert card</button>
            <button class="main" data-action="enterPin">Enter PIN</button>
            <button class="main" data-action="takeCard">Take card</button>
            <button class="main" data-action="takeCash">Take cash</button>
          </div>
          <div class="buttons" role="group" aria-label="Other things at the machine">
            <button data-action="insertOtherCard">Wrong card</button>
            <button data-action="enterWrongPin">Wrong PIN</button>
            <button data-action="keepCard">Keep the card</button>
            <button data-action="showBalance">Show balance</button>
          </div>
        </div>
      </section>

      <p id="notice" role="alert"></p>
    </main>
  </body>
</html>
