import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../components/EmptyState.jsx';
import Header from '../components/Header.jsx';
import Loading from '../components/Loading.jsx';
import Notice from '../components/Notice.jsx';
import Screen from '../components/Screen.jsx';
import StatusStrip from '../components/StatusStrip.jsx';
import { useIsOnline, useUnsavedChanges } from '../hooks/useDeviceState.js';
import CrashBoundary from './CrashBoundary.jsx';
import ReadFailure from './ReadFailure.jsx';
import { ROUTE_GROUPS } from './routeGroups.js';
import { useScreenGroup } from './useScreenGroup.js';

/** What every screen gets: its header, its code and data on first use, and room for the keyboard. */
export default function ScreenFrame({ navigation, route }) {
  const group = ROUTE_GROUPS[route.name];
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const saving = useUnsavedChanges();
  const { screens, hasFailed, retry } = useScreenGroup(group);
  const titleKey = group.titles[route.name];

  const Content = screens?.[`${route.name}Screen`];
  const content = useMemo(
    () => Content && <Content navigation={navigation} route={route} />,
    [Content, navigation, route],
  );

  const renderCrash = (tryAgain) => (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title={t('trouble.crashTitle')}
        message={t('trouble.crashMessage')}
        action={{
          icon: 'home',
          label: t('trouble.goHome'),
          onPress() {
            navigation.reset({ routes: [{ name: 'Home' }] });
            tryAgain();
          },
        }}
      />
    </Screen>
  );

  return (
    // Edge-to-edge Android no longer shrinks the window, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.frame}
    >
      <StatusStrip />
      {titleKey && (
        <Header title={t(titleKey)} isOnline={isOnline} onBack={() => navigation.goBack()} />
      )}
      <CrashBoundary renderFallback={renderCrash}>
        {content ?? (hasFailed ? <ReadFailure onRetry={retry} /> : <Loading />)}
      </CrashBoundary>
      {saving.hasUnsavedChanges && (
        <ScrollView style={[styles.warning, { marginBottom: insets.bottom }]}>
          <Notice
            tone="error"
            message={t('trouble.unsaved')}
            action={{ icon: 'refresh', label: t('common.retry'), onPress: saving.retry }}
          />
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  warning: { flexGrow: 0, maxHeight: '30%' },
});
