<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vanward panel (development)</title>
    <link rel="icon" href="/panel/mark.svg" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/dev/panel/main.tsx"></script>
  </body>
</html>
