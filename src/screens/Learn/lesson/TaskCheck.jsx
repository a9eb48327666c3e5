import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button.jsx';
import { selectProgress } from '../../../store/progress/progressSelectors.js';
import { markTask } from '../../../store/progress/progressThunks.js';

export default function TaskCheck({ lessonId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isDone = useSelector((state) => Boolean(selectProgress(state)[lessonId]?.isTaskDone));
  return (
    <Button
      isLarge
      role="checkbox"
      aria-checked={isDone}
      variant="secondary"
      icon={isDone ? 'checkbox' : 'square-outline'}
      label={t('learn.markTask')}
      onPress={() => dispatch(markTask(lessonId, !isDone))}
    />
  );
}
