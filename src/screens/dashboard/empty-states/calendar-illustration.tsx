import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/display/app-text';
import { useColors } from '../../../theme/theme';
import { radii } from '../../../theme/tokens';

type PageProps = { returnLabel: string; dayOfMonth: number; isFront?: boolean; style?: ViewStyle };

function CalendarPage({ returnLabel, dayOfMonth, isFront = false, style }: PageProps): ReactNode {
  const colors = useColors();
  const headerColor = isFront ? colors.primary : colors.primaryContainer;
  return (
    <View style={[styles.page, { backgroundColor: colors.surface }, style]}>
      <View style={[styles.pageHeader, { backgroundColor: headerColor }]}>
        <AppText variant="badge" color={isFront ? 'onPrimary' : 'primary'} allowFontScaling={false}>
          {returnLabel}
        </AppText>
      </View>
      <AppText variant="title" allowFontScaling={false} style={styles.dayOfMonth}>
        {dayOfMonth}
      </AppText>
    </View>
  );
}

export function CalendarIllustration(): ReactNode {
  return (
    <View aria-hidden style={styles.illustration}>
      <CalendarPage returnLabel="GSTR-1" dayOfMonth={11} style={styles.leftPage} />
      <CalendarPage returnLabel="GSTR-3B" dayOfMonth={20} style={styles.rightPage} />
      <CalendarPage returnLabel="CMP-08" dayOfMonth={18} isFront />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 236, height: 96, alignItems: 'center' },
  page: { width: 80, borderRadius: radii.card, boxShadow: '0 6px 16px #1418331F' },
  leftPage: { position: 'absolute', top: 8, left: 0, transform: [{ rotate: '-8deg' }] },
  rightPage: { position: 'absolute', top: 8, right: 0, transform: [{ rotate: '8deg' }] },
  pageHeader: {
    alignItems: 'center',
    paddingVertical: 5,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  dayOfMonth: { fontSize: 30, lineHeight: 60, textAlign: 'center' },
});
