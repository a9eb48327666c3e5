import { pictureRef, quizTrackId } from '../content/texts.js';

async function buildQuestion(edition, unit, track, question, index) {
  const line = (part) => edition.line(unit, `${question.id}.${part}`, track);
  const pictureField = async (name, ...at) =>
    name && {
      picture: await edition.picture(unit, pictureRef(unit.id, name), ['quiz', index, ...at]),
    };
  const options = await Promise.all(
    Object.entries(question.options).map(async ([letter, option]) => ({
      ...line(letter),
      ...(await pictureField(option.picture, 'options', letter)),
    })),
  );
  return {
    id: question.id,
    prompt: line('prompt').text,
    options: options.map((option) => option.text),
    correctIndex: Object.keys(question.options).indexOf(question.answer),
    cardId: question.card,
    isSafety: question.safety,
    ...(await pictureField(question.picture, 'picture')),
    lines: { prompt: line('prompt'), options, explanation: line('explanation') },
  };
}

async function buildCard(edition, unit, track, card, index) {
  const ref = pictureRef(unit.id, card.picture);
  return {
    id: card.id,
    kind: card.kind,
    picture: await edition.picture(unit, ref, ['cards', index, 'picture']),
    sentences: Object.keys(card.sentences).map((key) => edition.line(unit, key, track)),
  };
}

/** A lesson as the app reads it. `order` is its place in its module, from 1. */
export async function buildLesson(edition, unit, order) {
  const [track, quizTrack] = await Promise.all(
    [unit.id, quizTrackId(unit.id)].map((id) => edition.track(unit, id)),
  );
  const cards = await Promise.all(
    unit.data.cards.map((card, index) => buildCard(edition, unit, track, card, index)),
  );
  const quiz = await Promise.all(
    unit.data.quiz.map((item, index) => buildQuestion(edition, unit, quizTrack, item, index)),
  );
  const sentences = cards.flatMap((card) => card.sentences);
  const quizLines = quiz.flatMap(({ lines }) => Object.values(lines).flat());
  return {
    id: unit.id,
    moduleId: unit.moduleId ?? null,
    order,
    ...edition.title(unit),
    body: sentences.map((line) => line.text).join(' '),
    fields: unit.data.fields,
    textLanguage: sentences.every((line) => line.isFallback) ? 'fr' : edition.language,
    isDraft: [...sentences, ...quizLines].some((line) => line.isDraft),
    isReviewed: unit.data.review.status === 'approved',
    audioPath: track.path,
    duration: track.duration,
    voice: track.voice,
    quizAudioPath: quizTrack.path,
    quizVoice: quizTrack.voice,
    cards,
    quiz,
  };
}
