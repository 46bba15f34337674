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
      name="theme-color"
      content="#F6F8FB"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#0B1015"
      media="(prefers-color-scheme: dark)"
    />
    <meta
      name="description"
      content="Share a wish list. Friends reserve gifts, and you see none of it."
    />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/full.png" />
    <title>Gift Wishlist</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f6f8fb;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1015;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Gift Wishlist needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
