<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Wimpel</title>
    <style>
      body {
        margin: 0;
      }
      /* Keeps a focused field clear of the sticky bars. */
      html {
        scroll-padding: 64px 0 112px;
      }
      #root {
        display: flex;
        flex-direction: column;
        min-height: 100vh;
        min-height: 100dvh;
      }
      /* The phone's own fonts, under the theme's names. They show until loadFonts.ts has added Inter. */
      @font-face {
        font-family: Inter_400Regular;
        src: local(HelveticaNeue), local(Roboto), local(Arial), local('Liberation Sans');
      }
      @font-face {
        font-family: Inter_500Medium;
        src: local(HelveticaNeue-Medium), local('Roboto Medium'), local(Arial), local('Liberation Sans');
      }
      @font-face {
        font-family: Inter_600SemiBold;
        src: local(HelveticaNeue-Medium), local('Roboto Medium'), local('Arial Bold'), local('Liberation Sans Bold');
      }
      @font-face {
        font-family: Inter_700Bold;
        src: local(HelveticaNeue-Bold), local('Roboto Bold'), local('Arial Bold'), local('Liberation Sans Bold');
      }
    </style>
  </head>
  <body>
    <noscript>Zum Bestellen braucht diese Seite JavaScript. · This page needs JavaScript to take your order.</noscript>
    <div id="root"></div>
  </body>
</html>
