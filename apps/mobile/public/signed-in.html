<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Secure Messenger</title>
    <script>
      // Read by src/platform/sign-in-sheet.web.ts.
      new BroadcastChannel("signed-in").postMessage(location.href);
      window.close();
    </script>
  </head>
  <body style="font-family: system-ui; text-align: center; padding: 48px">
    <main>You can close this window.</main>
  </body>
</html>
