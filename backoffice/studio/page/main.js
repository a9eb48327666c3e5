import { LANGUAGE_NAMES } from '../../../src/constants/languages.js';
import { apiUrl, request } from './api.js';
import { byId, pageUrl, showText } from './dom.js';
import { openEditor } from './editor.js';
import { showLanguages, showUnits } from './lists.js';
import { nameUnit } from './wording.js';

function showTitle(title) {
  showText('title', title);
  document.title = `${title} · Studio Nuku`;
}

async function showPage({ language, unit: unitId }) {
  if (!Object.hasOwn(LANGUAGE_NAMES, language)) {
    showTitle('Choisissez une langue');
    showLanguages();
  } else if (unitId) {
    byId('back').href = pageUrl({ language });
    showText('back', `${LANGUAGE_NAMES[language]} : tous les textes`);
    const unit = await request(apiUrl(language, unitId));
    if (unit.lines.length === 0) throw new Error('Il n’y a rien à enregistrer ici.');
    showTitle(nameUnit(unit));
    openEditor(language, unit);
  } else {
    showUnits(language, await request(apiUrl(language)));
    showTitle(`${LANGUAGE_NAMES[language]} : choisissez un texte`);
  }
}

byId('reload').addEventListener('click', () => location.reload());
// The browser's Back button would otherwise bring back a list with its old counts.
window.addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

showPage(Object.fromEntries(new URLSearchParams(location.search))).catch((error) => {
  showTitle('Cette page ne s’ouvre pas');
  showText('load-failure', error.message);
  byId('reload').hidden = false;
});
