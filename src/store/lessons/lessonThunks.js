import { FIRST_AID_ID } from '../../domain/learn/courses.js';
import { isForeign, lessonInFrench, listSentences } from '../../domain/learn/lessonText.js';
import { readPackJson } from '../packs/packThunks.js';
import { speak } from '../playback/playbackThunks.js';
import { finishListening, keepPlace } from '../progress/progressThunks.js';
import { selectLanguage } from '../settings/settingsSlice.js';
import { readBuiltIn } from './contentThunks.js';
import { selectLessonOutlines } from './courseSelectors.js';

/** All the lessons of the module that holds this one. */
export const readModuleOf = (lessonId) => async (dispatch, getState) => {
  if (lessonId === FIRST_AID_ID) return [(await dispatch(readBuiltIn())).firstAid];
  const { language, lessons } = await dispatch(
    readPackJson(selectLessonOutlines(getState())[lessonId].file),
  );
  return isForeign(language, selectLanguage(getState())) ? lessons.map(lessonInFrench) : lessons;
};

export const readLesson = (lessonId) => async (dispatch) =>
  (await dispatch(readModuleOf(lessonId))).find(({ id }) => id === lessonId);

/**
 * Plays the lessons one after another, the first from its sentence number `from`. It needs neither
 * a screen nor a timer, so it goes on with the screen off.
 */
export const playLessons =
  ({ lessons: [lesson, ...rest], from = 0, ...listener }) =>
  (dispatch) => {
    const { owner, isTracked, onMove, onEnd } = listener;
    dispatch(
      speak({
        owner,
        from,
        path: lesson.audioPath,
        title: lesson.title,
        lines: listSentences(lesson),
        onLine({ id: sentenceId }) {
          if (isTracked) dispatch(keepPlace(lesson.id, sentenceId));
          onMove({ lessonId: lesson.id, sentenceId });
        },
        onEnd() {
          if (isTracked) dispatch(finishListening(lesson.id));
          if (rest.length) dispatch(playLessons({ lessons: rest, ...listener }));
          else onEnd();
        },
      }),
    );
  };
