import { useTranslation } from 'react-i18next';
import appConfig from '../../../app.json';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Screen from '../../components/Screen.jsx';
import { colors } from '../../constants/colors.js';
import { CREDITS } from './credits.js';

const SECTIONS = {
  privacy: 'lock-closed',
  content: 'warning',
  voice: 'volume-high',
  sources: 'library',
  languages: 'language',
  software: 'code-slash',
};

export default function AboutScreen() {
  const { t } = useTranslation();
  const { name, version } = appConfig.expo;
  return (
    <Screen>
      <Card
        icon="leaf"
        title={name}
        pill={{ icon: 'pricetag', label: t('about.version', { version }) }}
      >
        <AppText>{t('about.purpose')}</AppText>
      </Card>
      {Object.entries(SECTIONS).map(([section, icon]) => (
        <Card key={section} icon={icon} title={t(`about.${section}.title`)}>
          <AppText>{t(`about.${section}.text`)}</AppText>
          {CREDITS[section]?.map((credit) => (
            <AppText key={credit} variant="caption" color={colors.muted}>
              {credit}
            </AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
