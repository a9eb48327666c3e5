import { memo } from 'react';
import LanguageLabels from '../../components/LanguageLabels.jsx';
import { useLanguage } from '../../hooks/useLanguage.js';

export default memo(function LessonLabels({ lesson, voice }) {
  const { language } = useLanguage();
  return (
    <LanguageLabels
      isFrenchFallback={lesson.textLanguage !== language}
      isDraft={lesson.isDraft}
      voiceLanguages={voice && voice.language !== language ? [voice.language] : []}
    />
  );
});
