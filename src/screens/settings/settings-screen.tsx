import Constants from 'expo-constants';
import { useScrollToTop } from 'expo-router';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { AppText } from '../../components/display/app-text';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { TabHeader } from '../../components/navigation/headers';
import { spacing } from '../../theme/tokens';
import { useBackupExport } from '../backup/use-backup-export';
import { AlertSettingsSection } from '../notifications/alert-settings-section';
import { DataSection } from './data-section';
import { DeleteAllDataCard } from './delete-all-data-card';
import { DueDatesSection } from './due-dates-section';
import { PreferencesSection } from './preferences-section';

function VersionFooter(): ReactNode {
  return (
    <View style={styles.footer}>
      <AppText variant="caption" weight="semibold" color="secondaryText" style={styles.footerText}>
        GST Tracker · Version {Constants.expoConfig?.version}
      </AppText>
      <AppText variant="caption" color="secondaryText" style={styles.footerText}>
        Works offline. No account, no tracking.
      </AppText>
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { startExport, exportOverlay } = useBackupExport();
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollContent ref={scrollViewRef}>
        <AlertSettingsSection />
        <DataSection onExport={startExport} />
        <DueDatesSection />
        <PreferencesSection />
        <DeleteAllDataCard onExport={startExport} />
        <VersionFooter />
      </ScrollContent>
      {exportOverlay}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 2, paddingTop: spacing.sm },
  footerText: { textAlign: 'center' },
});
