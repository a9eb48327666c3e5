import { readModuleOf } from '../../../store/lessons/lessonThunks.js';
import LessonLoader from '../LessonLoader.jsx';
import LessonPlayer from './LessonPlayer.jsx';

export default function LessonScreen({ route: { params } }) {
  return (
    <LessonLoader read={readModuleOf} lessonId={params.lessonId}>
      {(lessons) => <LessonPlayer lessons={lessons} start={params} />}
    </LessonLoader>
  );
}
