import { groupBy, sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/buttons/text-button';
import { AppText } from '../../components/display/app-text';
import { Chip } from '../../components/display/chip';
import { Icon } from '../../components/display/icon';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { BottomSheet } from '../../components/overlays/bottom-sheet';
import { formatDueDay, formatRuleSchedule } from '../../domain/formatting/rule-formats';
import { STATES } from '../../domain/parties/states';
import type { DueDateRule } from '../../domain/returns/due-date-rules';
import {
  isOptionalReturnType,
  RETURN_TYPE_LABELS,
  type GstReturnType,
} from '../../domain/returns/return-types';
import { spacing } from '../../theme/tokens';

const RETURN_TYPE_EXPLANATIONS: Record<GstReturnType, string> = {
  GSTR1: 'Lists the sales invoices of the period.',
  GSTR3B: 'Totals sales and credit, and pays the tax.',
  CMP08: 'States the quarter’s turnover and pays its tax.',
  PMT06: 'Pays the tax in the months between returns.',
  IFF: 'Uploads business invoices early, so buyers get their credit. It cannot be filed late.',
  GSTR4: 'The annual return of every Composition dealer.',
  GSTR9: 'The annual return. Required above ₹2 crore of turnover.',
  GSTR9C: 'Reconciles the annual return with the accounts. Required above ₹5 crore.',
  LUT: 'Lets an exporter supply without paying IGST.',
  GSTR7: 'Reports the GST deducted from suppliers.',
  GSTR8: 'Reports the tax collected from online sellers.',
  GSTR6: 'Shares input credit among branches.',
};

type Props = { rule: DueDateRule };

function StateGroupsButton({ rule }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentStates = sortBy(STATES, ['name']).filter(({ isLegacy }) => !isLegacy);
  const statesByDueDay = groupBy(currentStates, ({ code }) => formatDueDay(rule, code));
  return (
    <View style={styles.statesButton}>
      <TextButton label="See each state’s date" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <BottomSheet title="Due date by state" onDismiss={() => setIsSheetOpen(false)}>
          <RowCard>
            {Object.entries(statesByDueDay).map(([dueDay, states]) => (
              <ListRow
                key={dueDay}
                title={`Due on the ${dueDay}`}
                subtitle={states.map(({ name }) => name).join(', ')}
              />
            ))}
          </RowCard>
        </BottomSheet>
      )}
    </View>
  );
}

export function DueDateRuleRow({ rule }: Props): ReactNode {
  const { returnType } = rule;
  return (
    <View style={styles.row}>
      <View style={styles.titleLine}>
        <AppText variant="rowTitle">{RETURN_TYPE_LABELS[returnType]}</AppText>
        {isOptionalReturnType(returnType) && <Chip isCompact label="Turn on per party" />}
      </View>
      <AppText variant="caption" color="secondaryText">
        {RETURN_TYPE_EXPLANATIONS[returnType]}
      </AppText>
      <View style={styles.scheduleLine}>
        <Icon name="calendar" color="primary" size={16} />
        <AppText variant="caption" weight="semibold" color="primary" style={styles.flexible}>
          {formatRuleSchedule(rule)}
        </AppText>
      </View>
      {rule.dueDay === 'BY_STATE' && <StateGroupsButton rule={rule} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  scheduleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
  statesButton: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: -spacing.md },
});
