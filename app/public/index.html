<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <link rel="preload" href="/fonts/Inter_500Medium.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/Inter_700Bold.woff2" as="font" crossorigin />
    <style>
      @font-face {
        font-family: Inter_500Medium;
        src: url(/fonts/Inter_500Medium.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: Inter_700Bold;
        src: url(/fonts/Inter_700Bold.woff2);
        font-display: swap;
      }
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
    </style>
  </head>
  <body>
    <noscript>%WEB_TITLE% needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
