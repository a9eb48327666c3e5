import { LANGUAGE_NAMES } from '../../../src/constants/languages.js';
import { byId, element, showText, workPills } from './dom.js';
import { countWork, isUnfinished } from './rules.js';
import { nameRole, NOTICES, TAKE_STATES, TEXT_STATES } from './wording.js';

export function buildOutline({ lines }, onChoose) {
  const rows = lines.map((line, index) =>
    element(
      'button',
      { onclick: () => onChoose(index) },
      element('span', {}, `${index + 1}. ${line.french}`),
      element('small', {}),
    ),
  );
  byId('outline').append(...rows);
}

function showOutline({ unit, index, microphone }) {
  unit.lines.forEach((line, at) => {
    const row = byId('outline').children[at];
    const { toApprove, toRecord, finished } = countWork([line]);
    const notes = [
      line.isSafety && 'sécurité',
      toApprove && 'à approuver',
      toRecord && 'à enregistrer',
      finished && 'terminé',
    ];
    const note = notes.filter(Boolean).join(' · ');
    if (row.lastChild.textContent !== note) row.lastChild.textContent = note;
    row.classList.toggle('finished', finished > 0);
    row.ariaCurrent = at === index ? 'step' : null;
    row.disabled = microphone !== null;
  });
}

function showPicture({ url, line }) {
  const frame = byId('picture');
  frame.hidden = !line.picture;
  if (!line.picture || frame.dataset.ref === line.picture) return;
  frame.dataset.ref = line.picture;
  const image = element('img', { src: `${url}/picture`, alt: 'L’image montrée avec ce texte' });
  image.onerror = () => image.replaceWith('L’image manque.');
  frame.replaceChildren(image);
}

/** Shows what stays the same while one sentence is open, and puts the cursor in its text. */
export function showSentence({ language, unit, index, sentence }) {
  const { line } = sentence;
  showText('position', `${index + 1} sur ${unit.lines.length}`);
  showText('role', nameRole(unit, line));
  showText('question', line.question && `Question : ${line.question}`);
  showText('french', line.french);
  showText('text-label', language === 'fr' ? 'Texte à lire' : LANGUAGE_NAMES[language]);
  showText('repaired', null);
  byId('safety').hidden = !line.isSafety;
  byId('placeholders').hidden = !line.french.includes('{{');
  byId('voice').hidden = !line.take;
  byId('unspoken').hidden = Boolean(line.take);
  showPicture(sentence);
  const outline = byId('outline');
  outline.scrollTop = outline.children[index].offsetTop - outline.clientHeight / 2;
  byId('text').value = sentence.typed;
  byId('text').focus();
}

function takeState({ sentence, microphone }) {
  const { take } = sentence.line;
  if (microphone) return microphone;
  if (sentence.unsavedTake) return 'unsaved';
  return take?.id && sentence.isEdited() ? 'stale' : take?.state;
}

export const findWarning = (state) =>
  state.notice ?? (takeState(state) === 'clipped' ? NOTICES.clipped : null);

function showControls({ unit, index, sentence, microphone, failure }) {
  const { line } = sentence;
  const isIdle = microphone === null;
  const isWritable = isIdle && line.state !== null && !sentence.unsavedTake;
  const enabled = {
    approve: isWritable && (line.state !== 'approved' || sentence.isEdited()),
    record: line.take,
    listen: isIdle && sentence.takeUrl(),
    previous: isIdle && index > 0,
    next: isIdle && index < unit.lines.length - 1,
    unfinished: isIdle,
  };
  for (const [id, isEnabled] of Object.entries(enabled)) byId(id).disabled = !isEnabled;
  byId('text').readOnly = !isWritable;
  byId('discard').classList.toggle('unseen', !failure && !sentence.isEdited());
  byId('listen').hidden = !isIdle;
  byId('cancel').hidden = isIdle;
  byId('level').hidden = isIdle;
  byId('record').classList.toggle('live', microphone === 'recording');

  const isTakeDue = line.take && line.take.state !== 'good';
  const nextStep = (enabled.approve && 'approve') || (isTakeDue && 'record') || 'unfinished';
  for (const id of Object.keys(enabled)) byId(id).classList.toggle('primary', id === nextStep);
  const recordLabel = line.take?.id ? 'Refaire' : 'Enregistrer';
  showText('record-label', isIdle ? recordLabel : 'Terminer');
  showText('listen-label', byId('player').paused ? 'Écouter' : 'Arrêter');
  showText(
    'unfinished-label',
    unit.lines.some(isUnfinished) ? 'Prochaine à finir' : 'Tout est fini : autre texte',
  );
}

/** Shows what typing, saving and recording change. */
export function showState(state) {
  const { unit, sentence, failure } = state;
  const { line } = sentence;
  if (line.state) {
    showText('text-state', ...TEXT_STATES[sentence.isEdited() ? 'unsaved' : line.state]);
    showText('problems', (sentence.typed || line.text) && sentence.listProblems().join(' '));
  }
  if (line.take) showText('take-state', ...TAKE_STATES[takeState(state)]);
  showText('former', line.formerFrench && `Ancien français : ${line.formerFrench}`);
  showText('notice', findWarning(state));
  showText(
    'failure',
    failure && `Sauvegarde impossible. Votre travail reste sur cette page. ${failure.message}`,
  );
  byId('failed').hidden = !failure;
  byId('work').replaceChildren(...workPills(countWork(unit.lines)));
  showControls(state);
  showOutline(state);
}

export function showLevel(peak, seconds) {
  const meter = byId('meter');
  meter.value = Math.max(meter.min, 20 * Math.log10(peak));
  showText('seconds', `${Math.floor(seconds)} s`);
}
