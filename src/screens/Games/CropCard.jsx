import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import FlankedWords from '../../components/FlankedWords.jsx';
import Icon from '../../components/Icon.jsx';
import Pill from '../../components/Pill.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { space } from '../../constants/layout.js';
import { costPerHa } from '../../domain/games/season.js';
import { formatFrancs } from '../../utils/formatNumbers.js';
import CropIcon from './CropIcon.jsx';

/** A crop on offer. `pills` say what is special about it this season. */
export default function CropCard({
  crop,
  pricePerKg = crop.pricePerKg,
  isAtRisk,
  pills = [],
  ...props
}) {
  const { t } = useTranslation();
  const shown = [isAtRisk && { tone: 'warning', label: t('games.season.risky') }, ...pills].filter(
    Boolean,
  );
  return (
    <Card testID={`crop-${crop.id}`} style={styles.card} {...props}>
      <FlankedWords
        before={<CropIcon name={crop.icon} />}
        after={<Icon name="chevron-forward" color={colors.muted} />}
      >
        <AppText variant="heading">{crop.name}</AppText>
        <AppText>{t('games.season.perKilo', { price: formatFrancs(pricePerKg) })}</AppText>
        <AppText variant="caption" color={colors.muted}>
          {t('games.season.perHectare', { cost: formatFrancs(costPerHa(crop)) })}
        </AppText>
      </FlankedWords>
      <AppText variant="caption">{crop.hint}</AppText>
      {shown.length > 0 && (
        <Row shouldWrap>
          {shown.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingVertical: space.md } });
