<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta content="width=device-width, initial-scale=1, viewport-fit=cover" name="viewport" />
    <title>Denlight preview</title>
    <link href="data:," rel="icon" />
    <link href="./preview.css" rel="stylesheet" />
  </head>
  <body>
    <main id="root"></main>
    <script src="./main.tsx" type="module"></script>
  </body>
</html>
