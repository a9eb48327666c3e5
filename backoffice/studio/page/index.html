<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Studio Nuku</title>
    <link rel="stylesheet" href="/colors.css" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/editor.css" />
    <script type="module" src="/main.js"></script>
  </head>
  <body>
    <header class="row">
      <a class="brand" href="/">Studio Nuku</a>
      <a id="back" hidden></a>
      <h1 id="title" class="grow">Un instant…</h1>
      <div id="work" class="row"></div>
    </header>
    <main>
      <p id="load-failure" class="notice" data-tone="error" role="alert" hidden></p>
      <button id="reload" class="primary" hidden>Réessayer</button>
      <nav id="languages" aria-label="Langues" hidden></nav>
      <nav id="units" aria-label="Textes" hidden></nav>

      <div id="editor" hidden>
        <div class="desk">
          <section class="card stack source">
            <p class="hint"><strong id="position"></strong> · <span id="role"></span></p>
            <p id="safety" class="notice" data-tone="error">
              <strong>Sécurité.</strong> Une erreur ici peut blesser quelqu’un.
              <span class="translating">Ce texte reste en français jusqu’à votre approbation.</span>
            </p>
            <p id="question" class="notice" data-tone="neutral"></p>
            <p id="french" class="sentence translating"></p>
            <p id="former" class="notice" data-tone="warning"></p>
            <p id="placeholders" class="hint">
              Recopiez les mots entre accolades : l’application met un nom ou un nombre à leur
              place.
            </p>
          </section>

          <section class="card stack">
            <div class="row">
              <label id="text-label" for="text"></label>
              <span id="text-state" class="pill" role="status" hidden></span>
              <button id="discard" class="link">Annuler ma modification</button>
            </div>
            <textarea
              id="text"
              class="sentence"
              rows="2"
              spellcheck="false"
              autocomplete="off"
              aria-describedby="french problems"
            ></textarea>
            <p id="problems" class="notice" data-tone="error" role="status" hidden></p>
            <p id="repaired" class="notice" data-tone="neutral" role="status" hidden></p>
            <div
              id="letters"
              class="row translating"
              role="group"
              aria-label="Lettres spéciales"
            ></div>
            <p class="hint translating">
              Au clavier, tapez un point-virgule puis la lettre : <kbd>; e</kbd> donne ɛ et
              <kbd>; E</kbd> donne Ɛ.
            </p>
          </section>

          <section class="card stack controls">
            <div id="failed" class="notice row" data-tone="error" hidden>
              <p id="failure" class="grow" role="alert"></p>
              <button id="retry">Réessayer</button>
            </div>
            <p id="notice" class="notice" data-tone="warning" role="alert" hidden></p>
            <div class="row">
              <button id="approve" class="translating">Approuver</button>
              <p id="unspoken" class="hint">
                Ce texte est seulement écrit : il n’y a rien à enregistrer.
              </p>
              <div id="voice">
                <button id="record"><span id="record-label"></span></button>
                <button id="listen"><span id="listen-label"></span></button>
                <button id="cancel">Abandonner</button>
                <span id="take-state" class="pill" role="status"></span>
                <div id="level" class="row grow">
                  <meter
                    id="meter"
                    class="grow"
                    aria-label="Niveau du micro"
                    min="-60"
                    low="-30"
                    optimum="-12"
                    high="-2"
                    max="0"
                  ></meter>
                  <span id="seconds"></span>
                </div>
                <audio id="player"></audio>
              </div>
            </div>
            <div class="row moves">
              <button id="previous">Précédente</button>
              <button id="next">Suivante</button>
              <button id="unfinished"><span id="unfinished-label"></span></button>
            </div>
          </section>
        </div>
        <div class="stack side">
          <div id="picture"></div>
          <nav id="outline" class="card rows" aria-label="Phrases"></nav>
        </div>
      </div>
    </main>
  </body>
</html>
