<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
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
        margin: 0;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#fdfbf7, #171210);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /*
       * On a phone, a covered screen keeps its layout. The web navigator sets `display: none`,
       * under which FlashList measures every row as 0 high.
       */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
    <script>
      // Stands in for the splash: the page takes her colours before the app has loaded.
      const prefs = Object.keys(localStorage).find((key) => key.startsWith("cradletide/prefs/"));
      const chosen = /"appearance":"(\w+)"/.exec(localStorage.getItem(prefs))?.[1];
      document.documentElement.style.colorScheme = { day: "light", night: "dark" }[chosen] ?? "";
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
