<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta
      name="description"
      content="Debate motions, a practice timer and a tracker of debaters and judges."
    />
    <meta name="theme-color" content="#f8fafc" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0b0e1e" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon-192.png" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <title>Crossbench</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f8fafc;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8b9bb580 transparent;
      }
      :where(:focus-visible) {
        outline: 2px solid #7b61ff;
        outline-offset: -2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b0e1e;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Crossbench needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
