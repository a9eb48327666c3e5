import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import { colors } from '../../constants/colors.js';
import { space } from '../../constants/layout.js';
import CropsTab from './CropsTab.jsx';
import FinancesTab from './FinancesTab.jsx';
import SheepTab from './SheepTab.jsx';

const TABS = [
  { name: 'crops', icon: 'leaf', Content: CropsTab },
  { name: 'sheep', icon: 'sheep', Content: SheepTab },
  { name: 'finances', icon: 'cash', Content: FinancesTab },
];

export default function FarmScreen() {
  const { t } = useTranslation();
  const [current, setCurrent] = useState(TABS[0]);
  return (
    <>
      <Row shouldWrap role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Touchable
            key={tab.name}
            role="tab"
            aria-label={t(`farm.tabs.${tab.name}`)}
            aria-selected={tab === current}
            onPress={() => setCurrent(tab)}
            style={[styles.tab, tab === current && styles.current]}
          >
            <Icon name={tab.icon} color={colors.forestLight} />
            <AppText variant="tag">{t(`farm.tabs.${tab.name}`)}</AppText>
          </Touchable>
        ))}
      </Row>
      <current.Content />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: 0, alignItems: 'stretch', backgroundColor: colors.card },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    padding: space.xs,
    borderBottomWidth: space.xs,
    borderBottomColor: colors.line,
  },
  current: { backgroundColor: colors.limePale, borderBottomColor: colors.forestLight },
});
