<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Luuri console</title>
    <link rel="icon" href="/console/icon.png" />
    <link rel="stylesheet" href="/console/theme.css" />
    <link rel="stylesheet" href="/console/page.css" />
    <script defer src="/console/main.js"></script>
  </head>
  <body>
    <div id="console"></div>
  </body>
</html>
