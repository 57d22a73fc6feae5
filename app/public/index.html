<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      body,
      input,
      textarea {
        /* The typeface's narrow spaces all but vanish when letters snap to whole pixels. */
        text-rendering: geometricPrecision;
        word-spacing: 0.05rem;
      }
      #root {
        display: flex;
      }
      #root:empty,
      #splash {
        background: #2f70c7;
      }
      #splash {
        flex: 1;
        display: grid;
        place-content: center;
        justify-items: center;
        padding: 24px;
        color: #fff;
        font:
          0.95rem/1.45 system-ui,
          sans-serif;
        text-align: center;
      }
      #splash > * {
        max-width: 22rem;
        margin: 6px;
      }
      #splash progress {
        margin-top: 24px;
        accent-color: #5899fe;
      }
    </style>
  </head>
  <body>
    <noscript>Mountain Ride needs JavaScript. Mountain Ride a besoin de JavaScript.</noscript>
    <div id="root">
      <!-- Something to read on a weak link. The app replaces it. -->
      <main id="splash">
        <img src="/icon.svg" alt="" width="88" height="88" />
        <h1>Mountain Ride</h1>
        <p lang="fr">Votre chauffeur privé dans les Alpes, jour et nuit, en toute saison.</p>
        <p lang="en">Your private chauffeur in the French Alps, day and night, in every season.</p>
        <progress aria-label="Chargement / Loading"></progress>
      </main>
    </div>
  </body>
</html>
