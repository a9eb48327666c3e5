import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import {
  selectDueReviews,
  selectNextStep,
  selectPlace,
} from '../store/progress/progressSelectors.js';
import { useFileSource } from './useFileSource.js';
import { useToday } from './useToday.js';

/** The props of a ContinueCard with the route that it opens, or null when nothing is left to pass. */
export function useNextStep() {
  const navigation = useNavigation();
  const step = useSelector(selectNextStep, shallowEqual);
  const hasBegun = useSelector((state) => Boolean(selectPlace(state).lessonId));
  const source = useFileSource(step?.lesson.picture?.path);
  if (!step) return null;
  const lessonId = step.lesson.id;
  const route = step.isQuiz ? ['Quiz', { lessonId }] : ['Lesson', { lessonId, shouldPlay: true }];
  return {
    lesson: step.lesson,
    isQuiz: step.isQuiz,
    hasBegun,
    source,
    route,
    onPress: () => navigation.navigate(...route),
  };
}

export function useDueReviewCount() {
  const today = useToday();
  return useSelector((state) => selectDueReviews(state, today).length);
}
