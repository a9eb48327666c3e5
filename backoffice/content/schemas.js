import { choice, entries, flag, group, list, name, optionalText, text, wholeNumber } from './fields.js';
import { TOPICS } from './project.js';

export const CARD_KINDS = ['problem', 'why', 'step', 'mistake', 'recap', 'task'];

/** A text written alone, or as `{ text, ...more }`. */
const textWith = (more) =>
  group({ text: text(), ...more }).transform((value) =>
    typeof value === 'string' ? { text: value } : value,
  );

const card = group({
  id: name(),
  kind: choice(CARD_KINDS),
  picture: text(),
  sentences: entries(textWith({ safety: flag() })),
});

const question = group({
  id: name(),
  kind: choice(['situation', 'recall']),
  card: name(),
  safety: flag(),
  picture: optionalText(),
  prompt: text(),
  options: entries(textWith({ picture: optionalText() })),
  answer: text().lowercase(),
  explanation: text(),
});

export const lessonSchema = group({
  id: name(),
  title: text(),
  fields: list(choice(['lowland', 'irrigated', 'upland'])),
  review: group({ status: choice(['unreviewed', 'approved']), toConfirm: list(text()) }),
  references: list(text()),
  pictures: entries(text()),
  cards: list(card).min(1, 'A lesson needs cards.'),
  quiz: list(question),
});

export const courseSchema = group({
  topic: choice(TOPICS),
  title: text(),
  summary: text(),
  picture: text(),
  modules: list(group({ id: name(), title: text(), lessons: list(name()).min(1) })).min(1),
  calendar: list(
    group({
      id: name(),
      fromDay: wholeNumber(),
      toDay: wholeNumber(),
      month: wholeNumber().min(1).max(12),
      lesson: name(),
      text: text(),
    }),
  ),
});

export const promptsSchema = entries(text());
