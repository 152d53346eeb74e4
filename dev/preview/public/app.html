<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tankarte</title>
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="system-bars" aria-hidden="true">
      <div class="status-bar">
        <svg width="54" height="13" viewBox="0 0 54 13" fill="currentColor">
          <path
            d="M15 6.5c0-.7-.8-1.1-1.5-1.1H10L6 0H4.5l2 5.4H3L1.5 3.5H.3l1 3-1 3h1.2L3 7.6h3.5l-2 5.4H6l4-5.4h3.5c.7 0 1.5-.4 1.5-1.1z" />
          <rect
            x="26.5"
            y=".5"
            width="24"
            height="12"
            rx="3.5"
            fill="none"
            stroke="currentColor"
            opacity=".5" />
          <rect x="28.5" y="2.5" width="17" height="8" rx="2" />
          <rect x="52" y="4.5" width="1.5" height="4" rx=".7" opacity=".5" />
        </svg>
      </div>
      <div class="home-indicator"></div>
    </div>
    <script src="/bundles/app.js"></script>
  </body>
</html>
