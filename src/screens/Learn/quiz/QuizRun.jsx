import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { listOpenQuestions } from '../../../domain/learn/quiz.js';
import { answerQuestion } from '../../../store/progress/progressThunks.js';
import QuestionView from './QuestionView.jsx';

/** Asks the questions that `attempt` had left open when the screen was reached. */
export default function QuizRun({ lesson, attempt }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const mark = useRef(null);
  const [turn, setTurn] = useState(0);
  const open = listOpenQuestions(lesson.quiz, attempt.answers);
  const question = open[turn];

  function answer(optionId) {
    mark.current = dispatch(answerQuestion(lesson, question, optionId)) ?? mark.current;
  }

  function goOn() {
    if (turn + 1 < open.length) setTurn(turn + 1);
    else navigation.replace('QuizResult', { lessonId: lesson.id, ...mark.current });
  }

  return (
    <QuestionView
      key={question.id}
      lesson={lesson}
      question={question}
      seed={attempt.seed}
      number={lesson.quiz.length - open.length + turn + 1}
      total={lesson.quiz.length}
      onAnswer={answer}
      onNext={goOn}
    />
  );
}
