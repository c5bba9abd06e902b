import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toIsoMonth, type IsoDate } from '../../domain/calendar/dates';
import {
  formatScheme,
  getProfileInForce,
  type FilingProfile,
} from '../../domain/parties/filing-profiles';
import { spacing } from '../../theme/tokens';
import { AppText } from '../display/app-text';
import { Chip } from '../display/chip';

type Props = { filingProfiles: FilingProfile[]; today: IsoDate; text?: string };

/** The badge of the scheme in force, followed by `text`. */
export function PartyCaption({ filingProfiles, today, text }: Props): ReactNode {
  return (
    <View style={styles.caption}>
      <Chip isCompact label={formatScheme(getProfileInForce(filingProfiles, toIsoMonth(today)))} />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  text: { flexShrink: 1 },
});
