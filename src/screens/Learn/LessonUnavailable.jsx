import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Notice from '../../components/Notice.jsx';
import { repairCourseOf } from '../../store/lessons/lessonThunks.js';

/** For a lesson whose text or sound no longer opens. */
export default function LessonUnavailable({ lessonId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isFull, setIsFull] = useState(false);

  async function repair() {
    if (await dispatch(repairCourseOf(lessonId))) setIsFull(true);
    else navigation.replace('PackList');
  }

  return (
    <Notice
      tone="error"
      title={t('learn.brokenTitle')}
      message={t(isFull ? 'packs.failure.space' : 'learn.brokenMessage')}
      action={{ icon: 'construct', label: t('learn.repair'), isLarge: true, onPress: repair }}
    />
  );
}
