import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Row from '../../../components/Row.jsx';
import Screen from '../../../components/Screen.jsx';
import { colors } from '../../../constants/colors.js';
import { target } from '../../../constants/layout.js';
import { MAX_LEARNERS } from '../../../domain/learn/learners.js';
import {
  learnerChosen,
  selectLearnerId,
  selectLearners,
} from '../../../store/learners/learnersSlice.js';

export default function LearnersScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const learners = useSelector(selectLearners);
  const currentId = useSelector(selectLearnerId);

  function choose(id) {
    dispatch(learnerChosen(id));
    navigation.goBack();
  }

  const footer = (
    <Button
      isLarge
      icon="person-add"
      label={t('learners.add')}
      isDisabled={learners.length >= MAX_LEARNERS}
      onPress={() => navigation.navigate('LearnerForm', {})}
    />
  );

  return (
    <Screen footer={footer}>
      <AppText color={colors.muted}>{t('learners.hint', { max: MAX_LEARNERS })}</AppText>
      {learners.map(({ id, name, symbol }) => {
        const title = name || t(`learners.symbols.${symbol}`);
        return (
          <Row key={id}>
            <Card
              testID={`learner-${symbol}`}
              icon={symbol}
              title={title}
              pill={id === currentId && { tone: 'success', label: t('learners.current') }}
              onPress={() => choose(id)}
              style={styles.card}
            />
            <IconButton
              icon="create-outline"
              size={target.large}
              label={`${t('common.edit')} : ${title}`}
              onPress={() => navigation.navigate('LearnerForm', { learnerId: id })}
            />
          </Row>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
