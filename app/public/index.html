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
      #root:empty {
        background: #2f70c7;
      }
    </style>
  </head>
  <body>
    <noscript>Mountain Ride needs JavaScript. Mountain Ride a besoin de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
