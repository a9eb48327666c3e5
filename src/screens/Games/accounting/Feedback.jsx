import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Notice from '../../../components/Notice.jsx';

export default function Feedback({ answer, message }) {
  const { t } = useTranslation();
  return (
    <View testID="feedback" aria-live="polite">
      <Notice
        tone={answer.isRight ? 'success' : 'error'}
        icon={answer.isRight ? 'checkmark-circle' : 'close-circle'}
        title={t(answer.isRight ? 'games.accounting.right' : 'games.accounting.wrong')}
        message={message}
      />
    </View>
  );
}
