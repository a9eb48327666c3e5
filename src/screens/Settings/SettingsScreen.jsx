import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import ChoiceChips from '../../components/ChoiceChips.jsx';
import Later from '../../components/Later.jsx';
import Notice from '../../components/Notice.jsx';
import Screen from '../../components/Screen.jsx';
import { colors } from '../../constants/colors.js';
import { LANGUAGE_NAMES } from '../../constants/languages.js';
import { listOfferedPacks } from '../../domain/packs/offer.js';
import { useLanguage } from '../../hooks/useLanguage.js';
import { usePackList } from '../../hooks/usePacks.js';
import StorageCard from './StorageCard.jsx';

const LANGUAGES = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { language, isDraft, chooseLanguage } = useLanguage();
  const packs = listOfferedPacks(usePackList().packs, language);
  const count = packs.filter(({ status }) => status === 'update_available').length;
  const updates = count > 0 && {
    tone: 'warning',
    icon: 'arrow-down-circle',
    label: t('settings.updates', { count }),
  };

  const renderRow = (route, icon, pill) => (
    <Card
      testID={`settings-${route}`}
      icon={icon}
      title={t(`settings.rows.${route}.title`)}
      pill={pill}
      onPress={() => navigation.navigate(route)}
    >
      <AppText color={colors.muted}>{t(`settings.rows.${route}.hint`)}</AppText>
    </Card>
  );

  return (
    <Screen>
      <Card icon="language" title={t('settings.language')}>
        <ChoiceChips
          label={t('settings.language')}
          options={LANGUAGES}
          value={language}
          onChange={chooseLanguage}
        />
      </Card>
      {isDraft && (
        <Notice
          tone="warning"
          icon="pencil"
          title={t('common.draft')}
          message={t('settings.draft')}
        />
      )}
      {renderRow('PackList', 'arrow-down-circle', updates)}
      {renderRow('Backup', 'save')}
      {renderRow('Learners', 'people')}
      <Later>
        {renderRow('ForumAccount', 'chatbubbles')}
        <StorageCard />
        {renderRow('About', 'information-circle')}
        <Button
          testID="settings-Erase"
          variant="quiet"
          icon="trash-outline"
          label={t('settings.erase')}
          onPress={() => navigation.navigate('Erase')}
        />
      </Later>
    </Screen>
  );
}
