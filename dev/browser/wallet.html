<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stand-in wallet</title>
    <link rel="icon" href="../../console/mark.svg" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./wallet/main.tsx"></script>
  </body>
</html>
