import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/app-text';
import { PartyAvatar } from '../../components/parties/party-avatar';
import { PartyCaption } from '../../components/parties/party-caption';
import type { Party } from '../../domain/parties/party';
import { useToday } from '../../query-hooks/today';
import { spacing } from '../../theme/tokens';

export function PartyHeading({ party }: { party: Party }): ReactNode {
  const today = useToday();
  return (
    <View style={styles.heading}>
      <PartyAvatar name={party.name} size={56} />
      <View style={styles.text}>
        <AppText role="heading" variant="headline">
          {party.name}
        </AppText>
        <PartyCaption
          filingProfiles={party.filingProfiles}
          today={today}
          text={party.gstin ?? 'No GSTIN'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1, gap: 2 },
});
