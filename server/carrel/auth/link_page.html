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
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --canvas: #242424;
          --inset: #303030;
          --text-primary: #e5e5e5;
          --text-secondary: #b8b8b8;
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
        margin: 2rem 0 0.5rem;
        font-size: 1.375rem;
        font-weight: 600;
        letter-spacing: -0.02em;
      }
      p {
        margin: 0 0 1rem;
        color: var(--text-secondary);
        text-wrap: balance;
      }
      #open-app {
        display: block;
        margin: 1.5rem 0 2.5rem;
        padding: 0.875rem;
        border-radius: 0.75rem;
        background: #efa04e;
        color: #0a0a0a;
        font-weight: 600;
        text-decoration: none;
      }
      #open-app:active {
        opacity: 0.7;
      }
      #code {
        padding: 1rem;
        border-radius: 0.75rem;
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
      <svg width="170" viewBox="0 0 314 80" role="img" aria-label="Carrel"><path fill="currentColor" d="M30.4 77Q22.7 77 16.6 73.4Q10.5 69.8 7 63.5Q3.4 57.3 3.4 49.4Q3.4 41.5 7 35.2Q10.5 29 16.6 25.4Q22.7 21.8 30.4 21.8Q37.5 21.8 43.5 24.3Q49.4 26.8 52.9 31.3L44.2 41.7Q42.8 40.1 40.9 38.7Q39 37.3 36.7 36.5Q34.4 35.7 31.9 35.7Q28.1 35.7 25.2 37.4Q22.3 39.2 20.7 42.3Q19.1 45.4 19.1 49.4Q19.1 53.2 20.8 56.3Q22.4 59.4 25.3 61.2Q28.2 63 31.9 63Q34.5 63 36.7 62.4Q38.9 61.7 40.8 60.4Q42.6 59.1 44.2 57.2L52.8 67.7Q49.4 72 43.4 74.5Q37.3 77 30.4 77ZM79.2 76.9Q72.5 76.9 67.2 73.3Q62 69.8 58.9 63.5Q55.8 57.3 55.8 49.4Q55.8 41.3 58.9 35.1Q62 28.9 67.4 25.3Q72.8 21.8 79.7 21.8Q83.5 21.8 86.7 22.9Q89.8 24 92.2 25.9Q94.6 27.9 96.3 30.4Q98 33 98.8 35.9L95.5 35.5V22.9H111.4V76H95.2V63.2L98.8 63.1Q98 65.9 96.2 68.4Q94.4 70.9 91.8 72.8Q89.2 74.7 86 75.8Q82.8 76.9 79.2 76.9ZM83.6 63.4Q87.3 63.4 90 61.7Q92.7 60 94.2 56.9Q95.7 53.7 95.7 49.4Q95.7 45.1 94.2 41.9Q92.7 38.8 90 37Q87.3 35.3 83.6 35.3Q80 35.3 77.3 37Q74.7 38.8 73.2 41.9Q71.7 45.1 71.7 49.4Q71.7 53.7 73.2 56.9Q74.7 60 77.3 61.7Q80 63.4 83.6 63.4ZM123.5 76V22.9H138.7L139.4 40.2L136.4 36.9Q137.6 32.6 140.4 29.2Q143.1 25.8 146.8 23.8Q150.5 21.8 154.7 21.8Q156.5 21.8 158.1 22.1Q159.6 22.4 160.9 22.8L156.5 40.5Q155.4 39.8 153.6 39.3Q151.7 38.9 149.7 38.9Q147.5 38.9 145.6 39.6Q143.7 40.4 142.4 41.8Q141.1 43.2 140.4 45.1Q139.6 47 139.6 49.4V76ZM167 76V22.9H182.2L182.9 40.2L179.9 36.9Q181.1 32.6 183.9 29.2Q186.6 25.8 190.3 23.8Q194 21.8 198.2 21.8Q200 21.8 201.6 22.1Q203.1 22.4 204.4 22.8L200 40.5Q198.9 39.8 197.1 39.3Q195.2 38.9 193.2 38.9Q191 38.9 189.1 39.6Q187.2 40.4 185.9 41.8Q184.6 43.2 183.9 45.1Q183.1 47 183.1 49.4V76ZM235.8 77Q227 77 220.5 73.5Q214 69.9 210.4 63.8Q206.8 57.6 206.8 49.7Q206.8 43.6 208.8 38.5Q210.8 33.4 214.4 29.6Q218 25.9 222.9 23.8Q227.9 21.8 233.8 21.8Q239.4 21.8 244.1 23.8Q248.7 25.8 252.1 29.4Q255.5 33 257.3 37.9Q259.1 42.8 258.9 48.6L258.8 52.9H216.5L214.2 43.9H245.8L244.1 45.8V43.8Q243.9 41.3 242.6 39.3Q241.2 37.4 239 36.3Q236.8 35.2 234 35.2Q230.1 35.2 227.4 36.8Q224.6 38.3 223.2 41.2Q221.8 44.2 221.8 48.5Q221.8 52.9 223.7 56.1Q225.5 59.4 229.1 61.2Q232.6 63 237.5 63Q240.9 63 243.6 62Q246.2 61 249.3 58.6L256.8 69.2Q253.7 71.9 250.2 73.6Q246.7 75.3 243.1 76.2Q239.4 77 235.8 77ZM267.2 76V2H283.2V76Z"/><path fill="#efa04e" d="M301.2 77.1Q297.1 77.1 294.8 74.8Q292.6 72.5 292.6 68.2Q292.6 64.2 295 61.7Q297.4 59.2 301.2 59.2Q305.3 59.2 307.6 61.5Q309.9 63.9 309.9 68.2Q309.9 72.1 307.5 74.6Q305.1 77.1 301.2 77.1Z"/></svg>
<h1>Finish signing in</h1>
      <p id="without-code">Type the code from your email into the app.</p>
      <div id="with-code" hidden>
        <p>Continue in the app.</p>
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
      // A second link opened in this tab changes only the fragment.
      addEventListener('hashchange', () => location.reload());
    </script>
  </body>
</html>
