import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/app-text';
import { Icon, type IconName } from '../../components/display/icon';
import { Card } from '../../components/layout/card';
import { useColors } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

type Props = { caption: string; icon: IconName; title: string; body: string; hasSwitch?: boolean };

/** A lock screen at 9:00 with one notification. It grows into the space that its parent has left. */
export function LockScreenIllustration({
  caption,
  icon,
  title,
  body,
  hasSwitch = false,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.lockScreen, { backgroundColor: colors.meterBackground }]}>
      <AppText color="meterLabel" allowFontScaling={false} style={styles.caption}>
        {caption}
      </AppText>
      <AppText weight="semibold" color="meterText" allowFontScaling={false} style={styles.time}>
        9:00
      </AppText>
      <Card style={styles.notification}>
        <View style={[styles.appIcon, { backgroundColor: colors.primary }]}>
          <Icon name={icon} color="onPrimary" />
        </View>
        <View style={styles.text}>
          <AppText variant="rowTitle" allowFontScaling={false}>
            {title}
          </AppText>
          <AppText color="secondaryText" allowFontScaling={false} style={styles.body}>
            {body}
          </AppText>
        </View>
        {hasSwitch && (
          <View style={styles.switch}>
            <Icon name="toggle-switch" color="primary" size={52} />
          </View>
        )}
      </Card>
      <View style={[styles.stackedNotification, { backgroundColor: colors.meterTrack }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  lockScreen: { flexGrow: 2, justifyContent: 'center', padding: spacing.lg, borderRadius: 28 },
  caption: { fontSize: 14, textAlign: 'center' },
  time: { fontSize: 72, lineHeight: 84, letterSpacing: -2, textAlign: 'center' },
  notification: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.lg, padding: 14 },
  appIcon: { alignSelf: 'flex-start', padding: spacing.sm, borderRadius: radii.field },
  text: { flex: 1 },
  body: { fontSize: 14 },
  switch: { alignSelf: 'center' },
  stackedNotification: {
    height: 10,
    marginHorizontal: 14,
    borderBottomLeftRadius: radii.field,
    borderBottomRightRadius: radii.field,
  },
});
