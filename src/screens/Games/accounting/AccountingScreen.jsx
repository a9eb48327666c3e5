import { readAttempt } from '../../../domain/games/accounting.js';
import GameFrame from '../GameFrame.jsx';
import LevelsView from './LevelsView.jsx';
import QuestionView from './QuestionView.jsx';
import ResultView from './ResultView.jsx';

function Turn(props) {
  const { scenario, state } = props;
  if (!state.attempt) return <LevelsView {...props} />;
  const attempt = readAttempt(scenario, state);
  if (!attempt.question) return <ResultView attempt={attempt} {...props} />;
  return <QuestionView key={attempt.question.id} attempt={attempt} {...props} />;
}

export default function AccountingScreen(props) {
  return <GameFrame game="accounting" Turn={Turn} {...props} />;
}
