import { findLookAlikes, repairLookAlikes } from '../../translations/letters.js';
import { byId, element, showText } from './dom.js';

// A semicolon never comes straight before a letter, and needs no modifier on AZERTY or QWERTY.
const PREFIX = ';';
const LETTERS = {
  ee: {
    d: 'ɖ',
    e: 'ɛ',
    f: 'ƒ',
    g: 'ɣ',
    n: 'ŋ',
    o: 'ɔ',
    v: 'ʋ',
    t: '\u0303',
    h: '\u0301',
    b: '\u0300',
  },
  kbp: { d: 'ɖ', e: 'ɛ', g: 'ɣ', i: 'ɩ', n: 'ŋ', y: 'ñ', o: 'ɔ', u: 'ʋ' },
};
const MARKS = { '\u0303': 'Tilde', '\u0301': 'Ton haut', '\u0300': 'Ton bas' };

/** Unlike setting the value, this keeps the browser's undo history and fires `input`. */
function insert(field, text) {
  field.focus();
  document.execCommand('insertText', false, text);
}

function letterButtons(field, key, letter) {
  const buttons = [...new Set([letter, letter.toUpperCase()])].map((text) => {
    const name = MARKS[text] ?? text;
    const onclick = () => insert(field, text);
    return element(
      'button',
      { ariaLabel: name, title: name, tabIndex: -1, onclick },
      text in MARKS ? `◌${text}` : text,
    );
  });
  return element('div', {}, element('div', {}, ...buttons), element('kbd', {}, `${PREFIX} ${key}`));
}

function composeLetter(field, letters, event) {
  const { value, selectionStart: start, selectionEnd: end } = field;
  if (event.inputType !== 'insertText' || event.data?.length !== 1) return;
  const letter = letters[event.data.toLowerCase()];
  if (!letter || start !== end || value[start - 1] !== PREFIX) return;
  event.preventDefault();
  field.setSelectionRange(start - 1, start);
  insert(field, event.data in letters ? letter : letter.toUpperCase());
}

function repairLetters(field) {
  const letters = new Set(findLookAlikes(field.value).map(({ right }) => right));
  if (letters.size === 0) return;
  const caret = repairLookAlikes(field.value.slice(0, field.selectionEnd)).length;
  field.value = repairLookAlikes(field.value);
  field.setSelectionRange(caret, caret);
  showText('repaired', `Lettres d’un autre alphabet remplacées par : ${[...letters].join(', ')}.`);
}

/** Gives a field its language's letter buttons and keys, and repairs look-alikes as they come. */
export function assistTyping(field, language, onChange) {
  const letters = LETTERS[language];
  byId('letters').append(...Object.entries(letters).map((pair) => letterButtons(field, ...pair)));
  field.addEventListener('beforeinput', (event) => composeLetter(field, letters, event));
  field.addEventListener('input', (event) => {
    if (!event.isComposing) repairLetters(field);
    onChange(field.value);
  });
}
