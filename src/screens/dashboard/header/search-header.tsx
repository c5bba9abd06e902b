import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../../components/buttons/text-button';
import { DebouncedSearchField } from '../../../components/inputs/debounced-search-field';
import { useBackHandler } from '../../../components/navigation/use-back-handler';
import { spacing } from '../../../theme/tokens';

type Props = { searchText: string; onChange: (searchText: string) => void; onClose: () => void };

export function SearchHeader({ searchText, onChange, onClose }: Props): ReactNode {
  useBackHandler(onClose, useIsFocused());
  return (
    <View style={styles.header}>
      <View style={styles.field}>
        <DebouncedSearchField
          autoFocus
          placeholder="Search name or GSTIN"
          value={searchText}
          onChangeText={onChange}
        />
      </View>
      <TextButton label="Cancel" accessibilityLabel="Cancel search" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
});
