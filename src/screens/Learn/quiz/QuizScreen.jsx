import { readLesson } from '../../../store/lessons/lessonThunks.js';
import { openQuiz } from '../../../store/progress/progressThunks.js';
import LessonLoader from '../LessonLoader.jsx';
import QuizRun from './QuizRun.jsx';

const readQuiz = (lessonId) => async (dispatch) => {
  const lesson = await dispatch(readLesson(lessonId));
  return { lesson, attempt: dispatch(openQuiz(lesson)) };
};

export default function QuizScreen({ route }) {
  return (
    <LessonLoader read={readQuiz} lessonId={route.params.lessonId}>
      {(quiz) => <QuizRun {...quiz} />}
    </LessonLoader>
  );
}
