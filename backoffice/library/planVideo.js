import { sumBy } from '../../src/utils/lists.js';
import { ContentError } from '../content/faults.js';
import { hasSyntheticLine } from '../narration/tracks.js';
import { hasSafety, isUnreviewed, listCards, typeset } from './cards.js';

export const FRAME_RATE = 10;
const SECONDS = { min: 60, max: 120 };

// Silence kept round each sentence, in frames. The title stays up long enough to be read.
const MARGIN = { before: 2, after: 3, title: 10 };
const EXTRAS_BY_WORTH = ['why', 'recap', 'mistake', 'problem', 'task'];

/**
 * Whole cards in their order: every step, every card with safety advice, then as many of the
 * others as fit in `room`.
 */
export function chooseCards(cards, lengthOf, room) {
  const chosen = cards.filter((card) => card.kind === 'step' || hasSafety(card));
  const extras = EXTRAS_BY_WORTH.flatMap((kind) => cards.filter((card) => card.kind === kind));
  for (const card of extras) {
    if (!chosen.includes(card) && sumBy([...chosen, card], lengthOf) <= room) chosen.push(card);
  }
  return cards.filter((card) => chosen.includes(card));
}

/**
 * All that a lesson's video shows. A shot is one sentence: its picture and words stay for `frames`,
 * and its `cue` in the lesson's track sounds after `delay` frames. `lines` are the track's notes.
 */
export function planVideo(lesson, { lines, audioSha256 }) {
  function toShot({ key, ...sentence }, picture, after = MARGIN.after) {
    const { cue } = lines[key];
    const frames = MARGIN.before + Math.ceil((cue[1] - cue[0]) * FRAME_RATE) + after;
    return { ...sentence, picture, cue, delay: MARGIN.before, frames };
  }
  const shotsOf = (card) => card.sentences.map((sentence) => toShot(sentence, card.picture));
  const countFrames = (shots) => sumBy(shots, ({ frames }) => frames);

  const cards = listCards(lesson);
  const title = { key: 'title', text: typeset(lesson.title), isTitle: true };
  const cover = cards.find((card) => card.kind === 'step' && !hasSafety(card)) ?? cards[0];
  const opening = toShot(title, cover.picture, MARGIN.title);
  // One second is left for the encoder, which pads the sound.
  const room = (SECONDS.max - 1) * FRAME_RATE - opening.frames;
  const body = chooseCards(cards, (card) => countFrames(shotsOf(card)), room).flatMap(shotsOf);
  const shots = [opening, ...body];
  const duration = countFrames(shots) / FRAME_RATE;
  if (duration < SECONDS.min || countFrames(body) > room) {
    throw new ContentError(
      `With all its steps and safety advice, ${lesson.id} runs ${duration} s. ` +
        `A video runs ${SECONDS.min} to ${SECONDS.max} s.`,
    );
  }
  return {
    shots,
    duration,
    audioSha256,
    isSynthetic: hasSyntheticLine(lines),
    isUnreviewed: isUnreviewed(lesson),
    pictures: [...new Set(shots.map(({ picture }) => picture))],
  };
}
