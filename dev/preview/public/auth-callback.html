<!doctype html>
<html lang="en-GB">
  <title>Signing in</title>
  <script>
    parent.dispatchEvent(
      new CustomEvent('authredirect', { detail: location.search }),
    );
  </script>
</html>
