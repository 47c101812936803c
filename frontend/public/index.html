<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- resizes-content keeps a form above the keyboard in Android's browsers. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #1d4a38;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app's script has arrived. */
      #root:empty::before {
        content: "Campfern";
        margin: auto;
        color: #f8dd85;
        font:
          bold 2.25rem Georgia,
          serif;
      }
      /* An empty field has no letter to take its direction from. */
      :placeholder-shown {
        direction: inherit;
        text-overflow: ellipsis;
      }
      /* The browser's own ring would lie under the tiles, or outside the window. */
      .leaflet-container:focus-visible::after {
        content: "";
        position: absolute;
        inset: 0;
        z-index: 1000;
        border: 4px solid #1d4a38;
        pointer-events: none;
      }
      noscript {
        color: #ffffff;
      }
    </style>
  </head>
  <body>
    <noscript>Campfern needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
