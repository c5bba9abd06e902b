import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toIsoMonth, type IsoDate } from '../../domain/calendar/dates';
import {
  formatScheme,
  getProfileInForce,
  type FilingProfile,
  type FilingScheme,
} from '../../domain/parties/filing-profiles';
import { spacing } from '../../theme/tokens';
import { AppText } from '../display/app-text';
import { Chip } from '../display/chip';

type Props = { filingProfiles: FilingProfile[]; today: IsoDate; text?: string };

/** The badge of the scheme in force, followed by `text`. */
export function PartyCaption({ filingProfiles, today, text }: Props): ReactNode {
  return (
    <SchemeCaption scheme={getProfileInForce(filingProfiles, toIsoMonth(today))} text={text} />
  );
}

export function SchemeCaption({
  scheme,
  text,
}: {
  scheme: FilingScheme;
  text?: string;
}): ReactNode {
  return (
    <View style={styles.caption}>
      <Chip isCompact label={formatScheme(scheme)} />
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
