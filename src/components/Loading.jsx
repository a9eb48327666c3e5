import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { target } from '../constants/layout.js';

// Most waits end sooner, and a spinner that flashes by only delays what follows it.
const SPINNER_DELAY_MS = 300;

export default function Loading() {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.frame}>
      {isSlow && <ActivityIndicator aria-hidden size="large" color={colors.forestLight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', minHeight: target.large },
});
