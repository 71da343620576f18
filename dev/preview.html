<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dateward</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <aside id="dev-panel"></aside>
    <script src="/dev/preview.bundle?platform=web&dev=true"></script>
  </body>
</html>
