import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Notice from '../../components/Notice.jsx';
import Row from '../../components/Row.jsx';
import { useBackup } from '../../hooks/useBackup.js';
import { useLoad } from '../../hooks/useLoad.js';
import { formatMegabytes } from '../../utils/formatNumbers.js';

const ICONS = { packs: 'school', personal: 'person', free: 'phone-portrait-outline' };

export default function StorageCard() {
  const { t } = useTranslation();
  const { measureStorage } = useBackup();
  const isFocused = useIsFocused();
  const {
    value: sizes,
    hasFailed,
    retry,
  } = useLoad(useCallback(async () => isFocused && measureStorage(), [isFocused, measureStorage]));

  return (
    <Card icon="pie-chart" title={t('settings.storage.title')}>
      {!hasFailed &&
        Object.entries(ICONS).map(([name, icon]) => (
          <Row key={name} shouldWrap isSpread>
            <InfoRow icon={icon}>{t(`settings.storage.${name}`)}</InfoRow>
            <AppText testID={`storage-${name}`} variant="label" style={styles.size}>
              {sizes ? formatMegabytes(sizes[name]) : '…'}
            </AppText>
          </Row>
        ))}
      {hasFailed && (
        <Notice
          tone="error"
          message={t('settings.storage.failed')}
          action={{ icon: 'refresh', label: t('common.retry'), onPress: retry }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ size: { marginLeft: 'auto' } });
