import { findRecording, isRecordingStale } from '../narration/recordings.js';

function describeTake(recording, wording, isOutdated) {
  if (!recording) return { state: 'missing' };
  const quality = recording.isClipped ? 'clipped' : 'good';
  const isStale = isOutdated || isRecordingStale(recording, wording);
  return { state: isStale ? 'stale' : quality, id: recording.sha256 };
}

/**
 * One text as the speaker works on it. `state` is its translation's, or null in French. `take` is
 * `{ state: missing|stale|clipped|good, id }`, or null for a text that the app never speaks.
 */
export function describeLine(contentDir, { unit, language, texts }, item) {
  const { key, french, entry, picture, isSafety, isSpoken } = item;
  const [text, state] = language === 'fr' ? [french, null] : [entry?.text ?? '', item.state];
  const take = isSpoken
    ? describeTake(findRecording(contentDir, language, unit.id, key), text, state === 'stale')
    : null;
  const promptKey =
    item.at[0] === 'quiz' && unit.kind === 'lesson' && key.replace(/[^.]+$/, 'prompt');
  const prompt = promptKey && promptKey !== key && texts.find((other) => other.key === promptKey);
  return {
    key,
    french,
    picture,
    isSafety,
    text,
    state,
    take,
    question: prompt ? prompt.french : null,
    formerFrench: state === 'stale' ? entry.fr : null,
  };
}

/** A localized unit with its lines. In French, only what is spoken needs a speaker. */
export function describeUnit(contentDir, localized) {
  const { id, kind, title, topic } = localized.unit;
  const lines = localized.texts
    .filter(({ isSpoken }) => isSpoken || localized.language !== 'fr')
    .map((item) => describeLine(contentDir, localized, item));
  return { id, kind, title, topic, lines };
}
