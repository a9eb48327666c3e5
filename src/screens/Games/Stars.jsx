import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';

export default function Stars({ stars, total }) {
  const { t } = useTranslation();
  return (
    <Row accessible shouldWrap role="img" aria-label={t('games.stars', { stars, total })}>
      {Array.from({ length: total }, (_, at) => (
        <Icon key={at} name={at < stars ? 'star' : 'star-outline'} size={44} color={colors.lime} />
      ))}
    </Row>
  );
}
