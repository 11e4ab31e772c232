<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Sign in to Carrel</title>
    <style>
      :root {
        --canvas: #ffffff;
        --inset: #f2f2f2;
        --text-primary: #0a0a0a;
        --text-secondary: #5c5c5c;
        --inverse: #0a0a0a;
        --on-inverse: #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --canvas: #242424;
          --inset: #303030;
          --text-primary: #e5e5e5;
          --text-secondary: #b8b8b8;
          --inverse: #ffffff;
          --on-inverse: #0a0a0a;
        }
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        margin: 0;
        background: var(--canvas);
        color: var(--text-primary);
        font:
          1rem/1.5 Lexend,
          system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        box-sizing: border-box;
        width: min(100%, 24rem);
        padding: 1.5rem;
      }
      h1 {
        margin: 1rem 0 0.5rem;
        font-size: 1.75rem;
        font-weight: 600;
        letter-spacing: -0.02em;
      }
      p {
        margin: 0 0 1rem;
        color: var(--text-secondary);
      }
      #open-app {
        display: block;
        margin: 1.5rem 0 2.5rem;
        padding: 0.875rem;
        border-radius: 2rem;
        background: var(--inverse);
        color: var(--on-inverse);
        font-weight: 600;
        text-decoration: none;
      }
      #open-app:active {
        opacity: 0.7;
      }
      #code {
        padding: 1rem;
        border-radius: 1rem;
        background: var(--inset);
        color: var(--text-primary);
        font:
          600 1.75rem ui-monospace,
          monospace;
        letter-spacing: 0.12em;
        -webkit-user-select: all;
        user-select: all;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="64" height="64" viewBox="0 0 64 64" aria-hidden="true">
        <rect width="64" height="64" rx="16" fill="#efa04e" />
        <path d="M43 23a14 14 0 1 0 0 18" fill="none" stroke="#0a0a0a" stroke-width="6" stroke-linecap="round" />
      </svg>
      <h1>Sign in to Carrel</h1>
      <p id="without-code">Type the code from your email into the app.</p>
      <div id="with-code" hidden>
        <p>Carrel should open by itself.</p>
        <a id="open-app">Open Carrel</a>
        <p>Signing in on another device? Type this code there.</p>
        <p id="code"></p>
        <p>It works once, for 15 minutes. Never share it.</p>
      </div>
    </main>
    <script>
      const code = location.hash.slice(1);
      if (/^[0-9A-Z]{8}$/.test(code)) {
        const appUrl = `carrel://sign-in?code=${code}`;
        document.getElementById('code').textContent = code;
        document.getElementById('open-app').href = appUrl;
        document.getElementById('with-code').hidden = false;
        document.getElementById('without-code').hidden = true;
        addEventListener('load', () => location.assign(appUrl));
      }
    </script>
  </body>
</html>
