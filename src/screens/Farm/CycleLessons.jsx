import { useMemo } from 'react';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import { colors } from '../../constants/colors.js';
import { useTimelyLessons } from '../../hooks/useTimelyLessons.js';

export default function CycleLessons({ cycle, onOpen }) {
  const lessons = useTimelyLessons(useMemo(() => [cycle], [cycle]));
  return lessons.map(({ id, lessonId, title, line }) => (
    <Card key={id} icon="eye" title={title} onPress={() => onOpen(lessonId)}>
      <AppText testID="cycle-advice">{line.text}</AppText>
      {line.french && (
        <AppText variant="caption" color={colors.muted}>
          {line.french}
        </AppText>
      )}
    </Card>
  ));
}
