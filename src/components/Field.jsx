import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { space } from '../constants/layout.js';
import AppText from './AppText.jsx';
import InfoRow from './InfoRow.jsx';

/** A form control with its bold label above, and its error and hint below. */
export default function Field({ label, icon, hint, error, children }) {
  return (
    <View style={styles.field}>
      <InfoRow icon={icon} variant="label" color={colors.text}>
        {label}
      </InfoRow>
      {children}
      {Boolean(error) && (
        <View role="alert" aria-live="assertive">
          <InfoRow icon="alert-circle" color={colors.error}>
            {error}
          </InfoRow>
        </View>
      )}
      {Boolean(hint) && (
        <AppText variant="caption" color={colors.muted}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
