<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- resizes-content keeps a screen's main button above the keyboard. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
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
        background: #fbf8f1;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Homefold needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
