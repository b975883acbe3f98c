<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sample ID service</title>
    <link rel="icon" href="data:," />
    <style>
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        background: #f6f6f6;
        color: #2b2b2b;
        font:
          1rem/1.5 Lato,
          system-ui,
          sans-serif;
      }
      main {
        max-width: 30rem;
        min-height: 100vh;
        margin: auto;
        background: #fff;
      }
      header {
        padding: 56px 24px 32px;
        border-radius: 0 0 30px 30px;
        background: #f7941e;
        text-align: center;
      }
      h1 {
        margin: 0 0 8px;
        font-size: 1.375rem;
      }
      p {
        margin: 0;
      }
      form {
        display: grid;
        grid-template-columns: minmax(0, 1fr);
        gap: 12px;
        padding: 32px 24px;
      }
      label,
      button {
        font-weight: bold;
      }
      input,
      button {
        min-height: 56px;
        padding: 0 16px;
        border: 1px solid #909090;
        border-radius: 12px;
        color: inherit;
        font-family: inherit;
        font-size: inherit;
      }
      :focus-visible {
        outline: 2px solid #a85400;
        outline-offset: 2px;
      }
      #hint {
        margin-bottom: 12px;
        color: #636e72;
        font-size: 0.875rem;
      }
      button {
        border-color: #f7941e;
        background: #f7941e;
        cursor: pointer;
      }
      button:active {
        opacity: 0.7;
      }
      button[name='cancel'] {
        background: #fff;
        color: #a85400;
      }
    </style>
  </head>
  <body>
    <main>
      <header>
        <h1>Sample ID service</h1>
        <p>
          This stands in for the third-party ID service while you try the app.
          It asks for no password.
        </p>
      </header>
      <form method="post">
        <label for="name">Sample ID</label>
        <input
          id="name"
          name="name"
          required
          maxlength="64"
          pattern=".*\S.*"
          autocapitalize="none"
          autocomplete="off"
          spellcheck="false"
          aria-describedby="hint"
          autofocus
        />
        <p id="hint">
          Type <b>sample-patient</b> to be the sample patient. Any other name is
          an ID of its own.
        </p>
        <button>Continue</button>
        <button name="cancel" value="yes" formnovalidate>Cancel</button>
      </form>
    </main>
  </body>
</html>
