<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Carrel</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Inputs and scroll views behave as they do on a phone. */
      input:focus,
      textarea:focus {
        outline: none;
      }
      input,
      textarea {
        caret-color: #efa04e;
      }
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
