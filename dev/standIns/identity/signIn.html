<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Local ID</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        background: #f0fdfa;
        color: #134e4a;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      form {
        display: grid;
        gap: 14px;
        max-width: 340px;
        margin: auto;
        padding: 56px 24px;
      }
      h1,
      p {
        margin: 0;
      }
      label {
        display: grid;
        gap: 4px;
        font-weight: 600;
      }
      input,
      button {
        min-width: 0;
        padding: 13px;
        border: 1px solid #0f766e;
        border-radius: 8px;
        background: #fff;
        color: inherit;
        font: inherit;
      }
      button:first-of-type {
        background: #0f766e;
        color: #fff;
        font-weight: 700;
      }
    </style>
  </head>
  <body>
    <form>
      <h1>Local ID</h1>
      <p>A stand-in identity provider. Any address is an account.</p>
      <label>E-mail <input name="email" type="email" value="buyer@example.com" required /></label>
      <label>Name <input name="name" value="Khách Local ID" /></label>
      <button>Continue to Tận Xưởng</button>
      <button name="refuse" formnovalidate>Refuse</button>
    </form>
  </body>
</html>
