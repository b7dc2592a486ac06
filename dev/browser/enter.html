<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="dark" />
    <title>Tận Xưởng</title>
    <link rel="icon" href="../../console/mark.svg" />
  </head>
  <body>
    <script type="module" src="./enter.ts"></script>
  </body>
</html>
