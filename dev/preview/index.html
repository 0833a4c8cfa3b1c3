<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dealerlane</title>
    <link rel="icon" href="../../assets/logo.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        background: #dcd8e8;
        overflow: hidden;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
