import { createActions } from './actions.js';
import { byId } from './dom.js';
import { buildOutline, findWarning, showState } from './editorView.js';
import { bindKeys } from './keys.js';
import { findUnfinished } from './rules.js';
import { hasUnsavedText } from './sentence.js';
import { assistTyping } from './typing.js';
import { NOTICES } from './wording.js';

const AUTOSAVE_MS = 800;
const MOVES = ['previous', 'next', 'unfinished', 'goTo', 'back'];

function findStart(state) {
  const { lines } = state.unit;
  const unsaved = lines.findIndex((line) => hasUnsavedText(state, line));
  const beforeReload = lines.findIndex(({ key }) => key === history.state);
  return [unsaved, beforeReload, findUnfinished(lines), 0].find((index) => index >= 0);
}

/** Shows a unit one sentence at a time, and wires the buttons and keys to its actions. */
export function openEditor(language, unit) {
  const [field, player, back] = ['text', 'player', 'back'].map(byId);
  const state = {
    language,
    unit,
    index: 0,
    sentence: null,
    microphone: null,
    notice: null,
    failure: null,
  };
  const actions = createActions(state, { player, leave: () => location.assign(back.href) });
  let queue = Promise.resolve();
  let autosaveTimer;

  function enqueue(step) {
    queue = queue
      .then(step)
      .catch((error) => (state.notice = error.message))
      .then(() => showState(state));
  }

  // A key pressed during a save waits its turn. It is dropped if it would then act on a sentence,
  // or pass over a warning, that the speaker has not seen.
  function run(name, argument) {
    const seen = { sentence: state.sentence, warning: findWarning(state) };
    enqueue(() => {
      const warning = findWarning(state);
      const isUnseen =
        state.sentence === seen.sentence
          ? warning && warning !== seen.warning
          : !MOVES.includes(name);
      if (isUnseen || byId(name)?.disabled) return;
      state.notice = null;
      return actions[name](argument);
    });
    field.focus();
  }

  function onType(text) {
    state.sentence.type(text);
    state.notice = null;
    showState(state);
    clearTimeout(autosaveTimer);
    autosaveTimer = setTimeout(() => enqueue(actions.autosave), AUTOSAVE_MS);
  }

  for (const button of byId('editor').querySelectorAll('button[id]')) {
    button.addEventListener('click', () => run(button.id));
  }
  back.addEventListener('click', (event) => {
    event.preventDefault();
    run('back');
  });
  for (const type of ['play', 'pause']) player.addEventListener(type, () => showState(state));
  player.addEventListener('error', () => {
    player.pause();
    enqueue(() => (state.notice = NOTICES.unplayable));
  });
  window.addEventListener('beforeunload', (event) => {
    if (state.microphone || state.failure || state.sentence.isUnsaved()) event.preventDefault();
  });
  bindKeys(run);
  buildOutline(unit, (index) => run('goTo', index));
  if (language !== 'fr') assistTyping(field, language, onType);

  field.lang = language;
  byId('editor').dataset.language = language;
  byId('editor').hidden = false;
  actions.open(findStart(state));
  showState(state);
}
