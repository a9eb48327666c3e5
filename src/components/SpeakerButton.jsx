import { useTranslation } from 'react-i18next';
import { colors } from '../constants/colors.js';
import { target } from '../constants/layout.js';
import IconButton from './IconButton.jsx';

export default function SpeakerButton({ isSpeaking, ...props }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isSpeaking ? 'stop' : 'volume-high'}
      label={t(isSpeaking ? 'common.stopHelp' : 'common.help')}
      size={target.large}
      ground={colors.forestLight}
      color={colors.onDark}
      {...props}
    />
  );
}
