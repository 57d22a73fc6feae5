<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Mountain Ride</title>
    <link rel="icon" href="/icon.svg" />
    <!-- scripts -->
  </head>
  <body>
    <noscript>Mountain Ride needs JavaScript. Mountain Ride a besoin de JavaScript.</noscript>
    <main id="page"></main>
  </body>
</html>
