<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Photo-and-GPS check-ins, weekly streaks and crews that keep you training."
    />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#ffffff" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#09090b" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <title>Fitness Accountability</title>
    <style id="expo-reset">
      /* In development the stylesheet arrives late, and NativeWind throws unless it finds this first. */
      :root {
        --css-interop-darkMode: media;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: rgb(var(--background));
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* What shows until the script has drawn the app over it. It follows TabHeader and Loaded. */
      #frame {
        position: fixed;
        inset: 0;
        z-index: -1;
        display: grid;
        grid-template-rows: 61px 96px 48px 160px 1fr;
        gap: 16px;
        max-width: 480px;
        margin: 0 auto;
        padding: env(safe-area-inset-top) 0 env(safe-area-inset-bottom);
        box-shadow: 0 0 0 100vmax rgb(var(--muted));
      }
      #frame .top {
        display: flex;
        align-items: center;
        gap: 8px;
        padding-left: calc(50% - 76px);
        border-bottom: 1px solid rgb(var(--border));
      }
      #frame .top::after {
        content: 'Fitness\a Accountability';
        white-space: pre;
        font:
          italic 800 15px/16px system-ui,
          sans-serif;
        color: rgb(var(--primary-text));
      }
      #frame .top::before {
        content: '';
        width: 32px;
        height: 32px;
        background: url(/icons/192.png) 0 / cover;
        border-radius: 24%;
      }
      #frame .bar {
        margin: 0 16px;
        border-radius: 6px;
        background: rgb(var(--muted));
      }
      #frame .tabs {
        align-self: end;
        height: 56px;
        border-top: 1px solid rgb(var(--border));
      }
    </style>
  </head>
  <body>
    <noscript>Fitness Accountability needs JavaScript.</noscript>
    <div id="frame" aria-hidden="true">
      <div class="top"></div>
      <div class="bar"></div>
      <div class="bar"></div>
      <div class="bar"></div>
      <div class="tabs"></div>
    </div>
    <div id="root"></div>
    <script>
      // Metro's bundle defines __DEV__. In development a service worker would serve stale code.
      addEventListener('load', () => {
        if (window.__DEV__ !== false) return;
        // The first screen's data and fonts go first.
        setTimeout(() => navigator.serviceWorker?.register('/service-worker.js'), 2000);
      });
    </script>
  </body>
</html>
