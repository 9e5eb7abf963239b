<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Vanward on a stand-in phone</title>
    <link rel="icon" href="/panel/mark.svg" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="/dev/page/main.tsx"></script>
  </body>
</html>
