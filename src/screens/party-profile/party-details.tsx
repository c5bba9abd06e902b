import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/app-text';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { Section } from '../../components/layout/section-header';
import { toIsoMonth } from '../../domain/calendar/dates';
import { formatDate, formatMonth } from '../../domain/formatting/date-formats';
import { TURNOVER_BAND_LABELS, type Party } from '../../domain/parties/party';
import { findSchemeChangeInForce } from '../../domain/parties/scheme-changes';
import { findState } from '../../domain/parties/states';
import { useToday } from '../../query-hooks/today';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';
import { BACKLOG_TITLE } from '../party-form/backlog-sheet';
import { AddBacklogSheet } from './actions/add-backlog-sheet';

function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText selectable weight="medium" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export function PartyDetails({ party }: { party: Party }): ReactNode {
  const { mobileNumber, email, turnoverBand } = party;
  const state = findState(party.stateCode);
  const schemeChange = findSchemeChangeInForce(party.filingProfiles, toIsoMonth(useToday()));
  const [isBacklogOpen, setIsBacklogOpen] = useState(false);
  return (
    <Section title="Details">
      <RowCard>
        {schemeChange && (
          <DetailRow
            label={`${schemeChange.schemeName} since`}
            value={formatMonth(schemeChange.startMonth)}
          />
        )}
        {state && <DetailRow label="State" value={state.name} />}
        {mobileNumber !== null && <DetailRow label="Mobile" value={mobileNumber} />}
        {email !== null && <DetailRow label="Email" value={email} />}
        {turnoverBand && <DetailRow label="Turnover" value={TURNOVER_BAND_LABELS[turnoverBand]} />}
        <DetailRow label="Tracked since" value={formatDate(party.trackingStartDate)} />
        <ListRow
          title={BACKLOG_TITLE}
          subtitle="Add returns due before tracking began"
          hasChevron
          onPress={() => setIsBacklogOpen(true)}
        />
      </RowCard>
      {isBacklogOpen && <AddBacklogSheet party={party} onDismiss={() => setIsBacklogOpen(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: 14,
  },
  value: { flexShrink: 1 },
});
