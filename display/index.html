<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <meta name="google" content="notranslate" />
    <title>Oriel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/display/main.css" />
    <script type="module" src="/display/main.js"></script>
  </head>
  <body>
    <main></main>
  </body>
</html>
