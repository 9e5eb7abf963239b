<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vanward</title>
    <link rel="icon" href="/panel/mark.svg" />
    <link rel="stylesheet" href="/dev/browser/phone.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="/dev/browser/main.tsx"></script>
  </body>
</html>
