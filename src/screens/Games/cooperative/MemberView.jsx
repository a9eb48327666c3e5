import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import InfoRow from '../../../components/InfoRow.jsx';
import Notice from '../../../components/Notice.jsx';
import { colors } from '../../../constants/colors.js';
import { space } from '../../../constants/layout.js';
import { seasonAt } from '../../../domain/games/cooperative.js';
import { formatFrancs, formatPercent } from '../../../utils/formatNumbers.js';
import { signedPercent } from '../figures.js';
import OptionCard from '../OptionCard.jsx';
import TurnPage from '../TurnPage.jsx';

export default function MemberView({ scenario, state, play, banner }) {
  const { t } = useTranslation();
  const [choiceId, setChoiceId] = useState(null);
  const { question, choices } = seasonAt(scenario, state.history.length - 1);
  const { terms } = scenario;
  return (
    <TurnPage
      banner={banner}
      action={{
        icon: 'git-compare',
        label: t('games.cooperative.compare'),
        isDisabled: !choiceId,
        onPress: () => play({ type: 'decide', choiceId }),
      }}
    >
      <Notice icon="people" message={t('games.cooperative.sameSeason')} />
      <AppText role="heading" variant="heading">
        {question}
      </AppText>
      <View role="radiogroup" aria-label={question} style={styles.options}>
        {choices.map(({ id, text }) => (
          <OptionCard
            key={id}
            testID={`choice-${id}`}
            title={text}
            isChosen={id === choiceId}
            onPress={() => setChoiceId(id)}
          />
        ))}
      </View>
      <Card title={t('games.cooperative.terms')}>
        <InfoRow icon="trending-up" variant="label" color={colors.successDark}>
          {t('games.cooperative.bonus', { percent: signedPercent(terms.priceBonusPercent) })}
        </InfoRow>
        <InfoRow icon="cart" variant="label" color={colors.successDark}>
          {t('games.cooperative.saving', { percent: signedPercent(-terms.savingPercent) })}
        </InfoRow>
        <InfoRow icon="enter">
          {t('games.cooperative.share', { amount: formatFrancs(terms.share) })}
        </InfoRow>
        <InfoRow icon="cash">
          {t('games.cooperative.dues', { amount: formatFrancs(terms.dues) })}
        </InfoRow>
        <InfoRow icon="storefront">
          {t('games.cooperative.commission', { percent: formatPercent(terms.commissionPercent) })}
        </InfoRow>
        <InfoRow icon="hand-left">{scenario.duties}</InfoRow>
      </Card>
    </TurnPage>
  );
}

const styles = StyleSheet.create({ options: { gap: space.sm } });
