<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="api-base-url" content="%API_BASE_URL%" />
    <title>Dropline preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/leaflet.css" />
    <style>
      /* react-native-web's system font stack names Segoe UI. Inter resembles a phone's font. */
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 100 900;
        src: url('/inter.woff2');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring on a text field, and no scroll bar. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* react-native-web ignores thumbColor while a switch is on, and paints the thumb teal. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      .leaflet-container {
        position: absolute !important;
        inset: 0;
        z-index: 0;
        background: #f1f3f6;
        background-image:
          linear-gradient(#e1e5eb 1px, transparent 1px),
          linear-gradient(90deg, #e1e5eb 1px, transparent 1px);
        background-size: 32px 32px;
      }
      .leaflet-container[data-interactive='false'] {
        pointer-events: none;
      }
      /* In a desktop window, keep a phone's width. The transform also confines sheets to it. */
      @media (min-width: 600px) {
        html {
          background: #dde1e7;
        }
        body {
          width: 390px;
          margin: 0 auto;
          transform: translateZ(0);
        }
      }
      /* On a phone, SVG text uses the system font. A browser would fall back to a serif. */
      svg text {
        font-family: 'Segoe UI', sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p style="margin: auto; font: 16px sans-serif">
        Loading. The first build takes a minute or two.
      </p>
    </div>
    <script src="%BUNDLE_PATH%"></script>
  </body>
</html>
