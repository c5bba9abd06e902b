import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/buttons/icon-button';
import { SegmentedControl } from '../../components/inputs/segmented-control';
import type { SelectOption } from '../../components/inputs/single-select';
import { spacing } from '../../theme/tokens';

export type DashboardView = 'party' | 'date';

const VIEW_OPTIONS: SelectOption<DashboardView>[] = [
  { value: 'party', label: 'By party' },
  { value: 'date', label: 'By date' },
];

type Props = {
  view: DashboardView;
  onChange: (view: DashboardView) => void;
  /** Omit this to hide the search button. */
  onOpenSearch?: () => void;
};

export function ViewSwitcher({ view, onChange, onOpenSearch }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.control}>
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={onChange} />
      </View>
      {onOpenSearch && (
        <View style={styles.searchButton}>
          <IconButton hasBackground icon="magnify" label="Search" onPress={onOpenSearch} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  control: { flex: 1 },
  searchButton: { margin: -spacing.xs },
});
