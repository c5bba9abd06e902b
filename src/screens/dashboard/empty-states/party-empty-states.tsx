import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/button';
import { TextButton } from '../../../components/buttons/text-button';
import { EmptyState, IconIllustration } from '../../../components/display/empty-state';
import { spacing } from '../../../theme/tokens';
import { useBackupImport } from '../../backup/use-backup-import';
import { CalendarIllustration } from './calendar-illustration';

export function NoPartiesState(): ReactNode {
  const { startImport, importOverlay } = useBackupImport();
  return (
    <EmptyState
      illustration={<CalendarIllustration />}
      title="No parties yet"
      message="Add a client or your own business, and a year of due dates appears here."
    >
      <Button icon="plus" label="Add party" onPress={() => router.push('/party/new')} />
      <View style={styles.importButtons}>
        <TextButton label="Import from Excel" onPress={() => router.push('/import-parties')} />
        <TextButton label="Import backup" onPress={startImport} />
      </View>
      {importOverlay}
    </EmptyState>
  );
}

export function NoActivePartiesState(): ReactNode {
  return (
    <EmptyState
      illustration={<IconIllustration icon="store-off-outline" />}
      title="All parties are inactive"
      message="Activate a party to see its returns here and get alerts for them."
    >
      <Button label="Go to Parties" onPress={() => router.navigate('/parties')} />
    </EmptyState>
  );
}

export function NoMatchingPartiesState({
  onCloseSearch,
}: {
  onCloseSearch: () => void;
}): ReactNode {
  return (
    <EmptyState
      illustration={<IconIllustration icon="magnify" />}
      title="No active party found"
      message="Check the spelling, or try a part of the name or GSTIN."
    >
      <Button variant="tonal" label="Show all parties" onPress={onCloseSearch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  importButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
