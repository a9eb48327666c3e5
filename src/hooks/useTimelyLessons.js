import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listTimelyLessons } from '../domain/learn/calendar.js';
import { selectCourses } from '../store/lessons/courseSelectors.js';
import { useToday } from './useToday.js';

/** The downloaded lessons that fit these crop cycles today. `cycles` must be memoised. */
export function useTimelyLessons(cycles) {
  const courses = useSelector(selectCourses);
  const today = useToday();
  return useMemo(() => listTimelyLessons(courses, cycles, today), [courses, cycles, today]);
}
