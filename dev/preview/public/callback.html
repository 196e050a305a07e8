<!doctype html>
<title>Signed in</title>
<script>
  new BroadcastChannel('sign-in').postMessage(location.search);
</script>
