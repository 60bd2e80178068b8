<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#475EFC" />
    <meta name="color-scheme" content="only light" />
    <link rel="manifest" href="/manifest.json" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: linear-gradient(90deg, #475efc, #1079a2);
      }
      [tabindex='-1']:focus {
        outline: none;
      }
      .toasts * {
        pointer-events: none !important;
      }
      /* Moving the focus must not scroll a sheet's frame, only the list inside it. */
      [data-testid='sheet-area'] > div {
        overflow: clip !important;
      }
      /* Without a layer of its own, Chromium paints a sheet's scrim twice behind a toast. */
      [aria-modal] {
        will-change: transform;
      }
    </style>
  </head>
  <body>
    <noscript>JavaScriptを有効にしてください。 Please enable JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
