import { object, string } from 'yup';
import { CATEGORIES, LENGTHS } from './forumLimits.js';

// Control characters, invisible spaces, and the marks that reverse the text after them.
const UNSEEN = /[\0-\x08\x0b-\x1f\x7f-\x9f\u200b\u202a-\u202e\u2060-\u2069\ufeff]/g;

const tidyText = (text) => text.replace(/\r\n?/g, '\n').replace(UNSEEN, '').normalize('NFC').trim();
const tidyLine = (text) => tidyText(text).replace(/\s+/g, ' ');

const textOf = ({ min, max }, tidy) =>
  string()
    .transform((cast, given) => (typeof given === 'string' ? tidy(given) : given))
    .default('')
    .test('length', `\${path} takes ${min} to ${max} characters`, (text) => {
      const length = text.length > 2 * max ? Infinity : [...text].length;
      return length >= min && length <= max;
    });

// The app's forms and the functions check with the same schemas.
export const memberSchema = object({ displayName: textOf(LENGTHS.displayName, tidyLine) });

export const replySchema = object({ body: textOf(LENGTHS.body, tidyText) });

export const topicSchema = replySchema.shape({
  category: string().required().oneOf(CATEGORIES),
  title: textOf(LENGTHS.title, tidyLine),
});

export const searchSchema = object({ query: textOf(LENGTHS.query, tidyLine) });
