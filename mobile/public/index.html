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
    </style>
  </head>
  <body>
    <noscript>Fitness Accountability needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // Metro's bundle defines __DEV__. In development a service worker would serve stale code.
      addEventListener('load', () => {
        if (window.__DEV__ === false) navigator.serviceWorker?.register('/service-worker.js');
      });
    </script>
  </body>
</html>
