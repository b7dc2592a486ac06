<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tận Xưởng</title>
    <link rel="icon" href="../../console/mark.svg" />
  </head>
  <body>
    <iframe title="Tận Xưởng" src="/app/" width="390" height="844"></iframe>
  </body>
</html>
