/** Keeps French punctuation on the line of the word that it goes with. */
export const tiePunctuation = (text) => text.replace(/ (?=[?!:;»])|(?<=«) /g, '\u00A0');

/** Turns the spaces at which a line must not break into no-break spaces. Sources keep plain ones. */
export const typeset = (text) =>
  tiePunctuation(text).replace(/(?<![\d,])\d{1,3}(?:\s\d{3})+(?!\d)/g, (number) =>
    number.replace(/\s/g, '\u202F'),
  );
