import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { isRightAnswer } from '../../../domain/learn/quiz.js';
import { answerReview } from '../../../store/progress/reviewThunks.js';
import QuestionView from './QuestionView.jsx';

export default function ReviewRound({ seed, items }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [turn, setTurn] = useState(0);
  const [missesByTurn, setMissesByTurn] = useState({});
  const misses = Object.values(missesByTurn);
  // A missed safety question joins the end of the round, as often as it is missed.
  const queue = [...items, ...misses.filter((item) => item.question.isSafety)];
  const { lesson, question } = queue[turn];

  function answer(optionId) {
    dispatch(answerReview(lesson, question, optionId));
    if (!isRightAnswer(question, optionId))
      setMissesByTurn({ ...missesByTurn, [turn]: queue[turn] });
  }

  function goOn() {
    if (turn + 1 < queue.length) return setTurn(turn + 1);
    const mistakes = [...new Set(misses)].map((item) => ({
      lessonId: item.lesson.id,
      questionId: item.question.id,
    }));
    navigation.replace('ReviewResult', { total: items.length, mistakes });
  }

  return (
    <QuestionView
      key={turn}
      lesson={lesson}
      question={question}
      seed={`${seed}/${turn}`}
      number={turn + 1}
      total={queue.length}
      onAnswer={answer}
      onNext={goOn}
    />
  );
}
