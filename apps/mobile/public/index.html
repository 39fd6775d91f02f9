<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta
      name="description"
      content="Shared material lists, recipes and guides for Minecraft Java builds. Unofficial: not approved by or associated with Mojang or Microsoft."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f5f4ef" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#121412" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #f5f4ef;
        overscroll-behavior-y: none;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #121412;
        }
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A double tap must not zoom the page. */
      div {
        touch-action: manipulation;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Village Planner needs JavaScript.</p>
      <p lang="es">Village Planner necesita JavaScript.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
