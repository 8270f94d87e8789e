<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#003366" />
    <title>%WEB_TITLE%</title>
    <style>
      :root {
        color-scheme: light dark;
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
    <script src="/ground.js"></script>
  </head>
  <body>
    <noscript>This app needs JavaScript. Приложението се нуждае от JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
