<!doctype html>
<html lang="en-GB">
  <meta charset="utf-8" />
  <title>Returning to the app</title>
  <script>
    addEventListener('load', () => opener.postMessage(location.href, location.origin));
  </script>
</html>
