import { tidyText } from '../../translations/letters.js';
import { apiUrl, putTake, putText } from './api.js';
import { explainProblems } from './rules.js';

const lineUrl = ({ language, unit }, line) => apiUrl(language, unit.id, line.key);

export const hasUnsavedText = (place, line) => localStorage.getItem(lineUrl(place, line)) !== null;

/**
 * The work on one line that the server has yet to accept: the `typed` text, which also waits in
 * the browser's storage, and the `unsavedTake`. Each save brings `line` up to date in place.
 */
export function openSentence(place, line) {
  const url = lineUrl(place, line);
  const sentence = {
    url,
    line,
    typed: localStorage.getItem(url) ?? line.text,
    unsavedTake: null,
    isEdited: () => tidyText(sentence.typed) !== tidyText(line.text),
    isUnsaved: () => sentence.isEdited() || sentence.unsavedTake !== null,
    listProblems: () => explainProblems(line.french, tidyText(sentence.typed)),
    takeUrl: () => sentence.unsavedTake?.url ?? (line.take?.id && `${url}/take?id=${line.take.id}`),

    type(text) {
      sentence.typed = text;
      if (sentence.isEdited()) localStorage.setItem(url, text);
      else localStorage.removeItem(url);
    },

    holdTake(audio) {
      if (sentence.unsavedTake) URL.revokeObjectURL(sentence.unsavedTake.url);
      sentence.unsavedTake = audio && { audio, text: line.text, url: URL.createObjectURL(audio) };
    },

    async saveText(status) {
      Object.assign(
        line,
        await putText(url, { french: line.french, text: sentence.typed, status }),
      );
      // Typing may have gone on during the save.
      sentence.type(sentence.typed);
    },

    async saveTake() {
      const { isSilent, line: saved } = await putTake(url, sentence.unsavedTake);
      Object.assign(line, saved);
      sentence.holdTake(null);
      return { isSilent };
    },

    discard() {
      sentence.type(line.text);
      sentence.holdTake(null);
    },
  };
  return sentence;
}
