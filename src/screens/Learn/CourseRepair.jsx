import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notice from '../../components/Notice.jsx';
import PackRepair from '../../components/PackRepair.jsx';
import { FIRST_AID_ID } from '../../domain/learn/courses.js';
import { usePackRepair } from '../../hooks/usePackRepair.js';
import { selectCourseOfLesson, selectCourses } from '../../store/lessons/courseSelectors.js';

/** For a lesson whose text or voice no longer opens. With no lesson named, it checks every course. */
export default function CourseRepair({ lessonId, isVoice }) {
  const { t } = useTranslation();
  const courses = useSelector(selectCourses);
  const course = useSelector((state) => selectCourseOfLesson(state, lessonId));
  const repair = usePackRepair((course ? [course] : courses).map(({ packId }) => packId));
  const title = t(isVoice ? 'learn.voiceFailed' : 'learn.brokenTitle');
  // First aid ships inside the app, so no download can mend it.
  if (lessonId === FIRST_AID_ID) return <Notice tone="error" title={title} />;
  return <PackRepair title={title} isInline={isVoice} {...repair} />;
}
