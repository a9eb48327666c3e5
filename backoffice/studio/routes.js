import express from 'express';
import { findRecording, MAX_TAKE_SECONDS, saveRecording } from '../narration/recordings.js';
import { renderPicture } from '../pictures/renderPicture.js';
import { tidyText } from '../translations/letters.js';
import { isSameWording } from '../translations/localize.js';
import { saveTranslation, STATUSES } from '../translations/translationFiles.js';
import { openCatalogue } from './catalogue.js';
import { describeLine, describeUnit } from './lines.js';
import { countWork, explainProblems, isRecordable } from './page/rules.js';
import { Refusal } from './refusals.js';

const readJsonBody = express.json({ limit: '32kb' });
const readAudioBody = express.raw({ type: 'audio/*', limit: '12mb' });

const isText = (value) => typeof value === 'string';

function expectWellFormed(isWellFormed) {
  if (!isWellFormed) throw new Refusal(400, 'Demande incomplète. Rechargez la page.');
}

/** An approval or a take stands for the words that the speaker saw, and for no others. */
function expectUnchanged(isUnchanged) {
  if (!isUnchanged) {
    throw new Refusal(
      409,
      'Cette phrase a changé depuis l’ouverture de la page. Rechargez la page.',
    );
  }
}

export function createRoutes({ contentDir, appDir }) {
  const catalogue = openCatalogue({ contentDir, appDir });

  function findLine(place) {
    const { localized, text } = catalogue.findText(place);
    return describeLine(contentDir, localized, text);
  }

  function getUnits({ params }, response) {
    const units = catalogue.listUnits(params.language).map((localized) => {
      const { lines, ...unit } = describeUnit(contentDir, localized);
      return { ...unit, ...countWork(lines), isDamaged: localized.source?.faults.length > 0 };
    });
    response.json(units);
  }

  function getUnit({ params }, response) {
    const unit = describeUnit(contentDir, catalogue.findUnit(params));
    response.json({ ...unit, maxTakeSeconds: MAX_TAKE_SECONDS });
  }

  function putText({ params, body = {} }, response) {
    const { language, unitId, key } = params;
    const { french } = findLine(params);
    if (language === 'fr') throw new Refusal(403, 'Le français ne se modifie pas dans le studio.');
    expectWellFormed(isText(body.text) && isText(body.french) && STATUSES.includes(body.status));
    expectUnchanged(isSameWording(body.french, french));
    const text = tidyText(body.text);
    const problems = explainProblems(french, text);
    if (problems.length > 0) throw new Refusal(422, problems.join(' '));
    saveTranslation(contentDir, language, unitId, key, { fr: french, text, status: body.status });
    response.json(findLine(params));
  }

  async function putTake({ params, query, body: audio }, response) {
    const { language, unitId, key } = params;
    const line = findLine(params);
    if (!isRecordable(line)) throw new Refusal(422, 'Il n’y a pas de texte à lire ici.');
    expectWellFormed(isText(query.text) && Buffer.isBuffer(audio) && audio.length > 0);
    expectUnchanged(isSameWording(query.text, line.text));
    const take = { text: line.text, audio };
    const { isSilent } = await saveRecording(contentDir, language, unitId, key, take);
    response.json({ isSilent, line: findLine(params) });
  }

  function getTake({ params }, response) {
    const { key } = findLine(params);
    const recording = findRecording(contentDir, params.language, params.unitId, key);
    if (!recording) throw new Refusal(404, 'Cette phrase n’est pas enregistrée.');
    response.sendFile(recording.file, { dotfiles: 'allow' });
  }

  async function getPicture({ params }, response) {
    const { picture } = findLine(params);
    if (!picture) throw new Refusal(404, 'Cette phrase n’a pas d’image.');
    const image = await renderPicture(contentDir, picture);
    response.type('webp').send(image);
  }

  return express
    .Router()
    .get('/:language', getUnits)
    .get('/:language/:unitId', getUnit)
    .put('/:language/:unitId/:key/text', readJsonBody, putText)
    .put('/:language/:unitId/:key/take', readAudioBody, putTake)
    .get('/:language/:unitId/:key/take', getTake)
    .get('/:language/:unitId/:key/picture', getPicture);
}
