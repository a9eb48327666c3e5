import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { LANGUAGE_NAMES } from '../../../src/constants/languages.js';
import { PACKS_DIR } from './folders.js';

export const readPackFile = (name, directory = PACKS_DIR) =>
  JSON.parse(readFileSync(path.join(directory, name), 'utf8'));

export const readPackEntry = (packId, directory) =>
  readPackFile('index.json', directory).packs.find(({ id }) => id === packId);

/** The lessons of a built pack, in order: the tests' answer key. */
export function readLessons(packId, directory) {
  const { content } = readPackFile(readPackEntry(packId, directory).manifest.name, directory);
  return content.modules.flatMap(({ file }) => readPackFile(file, directory).lessons);
}

export const shown = (phone, testId) => phone.page.getByTestId(testId).filter({ visible: true });

/** From Home and back. */
export async function switchLanguage(phone, language) {
  await phone.tap(phone.t('home.settings'));
  await phone.page.getByRole('radio', { name: LANGUAGE_NAMES[language] }).click();
  phone.language = language;
  await phone.back();
}

export async function openModule(phone, moduleId) {
  await phone.tap(phone.t('home.learn'));
  await shown(phone, `module-${moduleId}`).click();
}

export async function openLesson(phone, lesson) {
  await openModule(phone, lesson.moduleId);
  await shown(phone, `lesson-${lesson.id}`).click();
}

/** From a lesson's first card, turns every card and so reaches the quiz. */
export async function turnToQuiz(phone, lesson) {
  for (let card = 1; card < lesson.cards.length; card += 1)
    await phone.tap(phone.t('player.nextCard'));
  await phone.tap(phone.t('player.nextCard'));
}

export const optionButton = (phone, option) => shown(phone, `option-${option.id}`);

export async function confirmAnswer(phone, question, isRight) {
  await expect(shown(phone, 'prompt')).toContainText(question.lines.prompt.text);
  await optionButton(
    phone,
    question.lines.options[(question.correctIndex + (isRight ? 0 : 1)) % 3],
  ).click();
  await phone.tap(phone.t('quiz.confirm'));
}

/** Answers the questions in turn, the first `rightCount` of them rightly. */
export async function answer(phone, questions, rightCount = questions.length) {
  for (const [at, question] of questions.entries()) {
    await confirmAnswer(phone, question, at < rightCount);
    await phone.tap(phone.t('quiz.next'));
  }
}

/** Waits for exactly one voice whose playback time advances, and returns that time. */
export async function expectVoice(phone) {
  let last;
  await expect(async () => {
    const [before, voices] = [last, await phone.voices()];
    [last] = voices;
    expect(voices).toHaveLength(1);
    expect(last).toBeGreaterThan(before ?? Infinity);
  }).toPass({ intervals: [100], timeout: 20000 });
  return last;
}
