<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hitoase</title>
    <link rel="icon" href="data:," />
    <script defer src="/settings.js"></script>
    <script defer src="/main.js"></script>
  </head>
  <body>
    <aside id="guide" lang="en"></aside>
    <main id="phone"><div id="app"></div></main>
  </body>
</html>
