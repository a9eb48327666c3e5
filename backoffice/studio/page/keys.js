import { byId, element } from './dom.js';

/** The id of a control: its keys. None types a character, so all work from inside the text. */
const SHORTCUTS = {
  approve: 'Entrée',
  record: 'Ctrl + Entrée',
  listen: 'Maj + Entrée',
  unfinished: 'Alt + Entrée',
  previous: 'Alt + Haut',
  next: 'Alt + Bas',
  cancel: 'Échap',
  retry: 'Ctrl + S',
};
const KEY_NAMES = { Enter: 'Entrée', Escape: 'Échap', ArrowUp: 'Haut', ArrowDown: 'Bas' };

const nameKeys = ({ ctrlKey, metaKey, altKey, shiftKey, key }) =>
  [
    (ctrlKey || metaKey) && 'Ctrl',
    altKey && 'Alt',
    shiftKey && 'Maj',
    KEY_NAMES[key] ?? key.toUpperCase(),
  ]
    .filter(Boolean)
    .join(' + ');

/** Writes each shortcut on its button, and calls `onPress(id)` when its keys are pressed. */
export function bindKeys(onPress) {
  for (const [id, keys] of Object.entries(SHORTCUTS)) byId(id).append(element('kbd', {}, keys));
  document.addEventListener('keydown', (event) => {
    const keys = nameKeys(event);
    const id = Object.keys(SHORTCUTS).find((name) => SHORTCUTS[name] === keys);
    const isForFocusedControl = keys === KEY_NAMES.Enter && event.target.matches('a, button');
    if (!id || event.isComposing || isForFocusedControl) return;
    event.preventDefault();
    if (!event.repeat) onPress(id);
  });
}
