import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { listSentences } from '../domain/learn/lessonText.js';
import { playLessons } from '../store/lessons/lessonThunks.js';
import { prepareTrack } from '../store/playback/playbackThunks.js';
import { selectPlace } from '../store/progress/progressSelectors.js';
import { keepPlace } from '../store/progress/progressThunks.js';
import { useVoice } from './useVoice.js';

function findStart(lesson, cardId, place) {
  if (cardId) return lesson.cards.find(({ id }) => id === cardId)?.sentences[0].id;
  return place.lessonId === lesson.id ? place.sentenceId : null;
}

/**
 * Where the learner is in a module's lessons, and the voice that moves them on. A visit to one
 * card, from a search or a mistake, leaves the lesson in hand as it was.
 */
export function useLessonPlayer(lessons, { lessonId, cardId, shouldPlay, isWholeModule }) {
  const dispatch = useDispatch();
  const store = useStore();
  const voice = useVoice();
  const isTracked = !cardId;
  const [cursor, setCursor] = useState(() => ({
    lessonId,
    sentenceId: findStart(
      lessons.find(({ id }) => id === lessonId),
      cardId,
      selectPlace(store.getState()),
    ),
  }));

  const lessonNumber = lessons.findIndex(({ id }) => id === cursor.lessonId);
  const lesson = lessons[lessonNumber];
  const sentences = listSentences(lesson);
  const position = Math.max(
    0,
    sentences.findIndex(({ id }) => id === cursor.sentenceId),
  );
  const cardNumber = lesson.cards.findIndex((card) => card.sentences.includes(sentences[position]));

  const playFrom = (from) =>
    voice.start((owner) =>
      playLessons({
        owner,
        from,
        isTracked,
        lessons: isWholeModule ? lessons.slice(lessonNumber) : [lesson],
        onMove: setCursor,
        onEnd: () => setCursor((last) => ({ ...last, hasEnded: true })),
      }),
    );

  function moveTo(to, shouldSpeak = voice.isPlaying) {
    const sentenceId = sentences[to].id;
    setCursor({ lessonId: lesson.id, sentenceId });
    if (shouldSpeak) playFrom(to);
    else if (isTracked) dispatch(keepPlace(lesson.id, sentenceId));
  }

  const arrive = useEffectEvent(() => {
    if (shouldPlay) return playFrom(position);
    // Once the card is drawn, so that Play answers at once.
    const timer = setTimeout(() => dispatch(prepareTrack(lesson.audioPath)), 100);
    return () => clearTimeout(timer);
  });
  useEffect(() => arrive(), []);

  return {
    lesson,
    sentences,
    position,
    cardNumber,
    isPlaying: voice.isPlaying,
    hasFailed: voice.hasFailed,
    moveTo,
    turnTo: (number) => moveTo(sentences.indexOf(lesson.cards[number].sentences[0])),
    togglePlay: () => (voice.isPlaying ? voice.stop() : playFrom(cursor.hasEnded ? 0 : position)),
  };
}
