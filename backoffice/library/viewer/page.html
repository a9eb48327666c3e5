<!doctype html>
<!-- Built by "npm run library". It holds pdf.js, whose licence is in LICENSE.txt. -->
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; img-src data: blob:; font-src data:; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>PDF</title>
    <style>
      #scroller {
        position: fixed;
        inset: 0;
        display: flex;
        overflow: auto;
        overscroll-behavior: none;
        touch-action: pan-x pan-y;
        background: #dde4d2;
      }
      #sheet {
        flex: none;
        width: 100%;
        margin: auto;
      }
      canvas {
        display: block;
        width: 100%;
      }
    </style>
  </head>
  <body>
    <div id="scroller" tabindex="0"><div id="sheet"></div></div>
    <!-- scripts -->
  </body>
</html>
