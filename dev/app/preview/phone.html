<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Fobless</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="root"></main>
    <div class="status-bar" aria-hidden="true">
      <span>9:41</span>
      <svg width="56" height="13" viewBox="0 0 56 13" fill="currentColor">
        <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z" />
        <rect x="29" y="0.5" width="24" height="12" rx="3.5" />
        <path d="M54 4.5a2 2 0 0 1 0 4z" />
      </svg>
    </div>
    <div class="home-indicator" aria-hidden="true"></div>
    <script type="module" src="/phoneEntry.tsx"></script>
  </body>
</html>
