<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A wide window shows a phone-width column. The transform keeps dialogs inside it. */
      @media (min-width: 600px) {
        html {
          background: #e5e7eb;
        }
        html body {
          width: 430px;
          margin: 0 auto;
          background: #ffffff;
          box-shadow: 0 0 32px rgba(17, 17, 17, 0.16);
          transform: translateX(0);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Ride Cargo needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
