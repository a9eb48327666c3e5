import Loading from '../../components/Loading.jsx';
import Screen from '../../components/Screen.jsx';
import { useThunkValue } from '../../hooks/useThunkValue.js';
import CourseRepair from './CourseRepair.jsx';

/** Dispatches `read(lessonId)` and hands the result to its child, a function. */
export default function LessonLoader({ read, lessonId, children }) {
  const { value, hasFailed } = useThunkValue(read, lessonId);
  if (value) return children(value);
  return hasFailed ? (
    <Screen>
      <CourseRepair lessonId={lessonId} />
    </Screen>
  ) : (
    <Loading />
  );
}
