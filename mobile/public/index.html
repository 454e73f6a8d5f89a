<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="description" content="Photos that live for a day, unless friends give them more time.">
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)">
    <link rel="manifest" href="/manifest.webmanifest">
    <link rel="icon" href="/logo.svg">
    <link rel="apple-touch-icon" href="/icon-192.png">
    <title>Moments</title>
    <style>
      html, body, #root { height: 100%; }
      html { color-scheme: light dark; }
      body { overflow: hidden; -webkit-tap-highlight-color: transparent; }
      #root { display: flex; }
      /* Lists keep their own place, as on a phone. */
      div { overflow-anchor: none; }
      button { text-align: start; }
      /* Each text takes its own direction, as on a phone. */
      span { unicode-bidi: plaintext; }
    </style>
  </head>
  <body>
    <noscript>Moments needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
