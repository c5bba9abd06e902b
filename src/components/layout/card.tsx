import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '../../theme/theme';
import { radii } from '../../theme/tokens';

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function Card({ children, style }: CardProps): ReactNode {
  const backgroundColor = useColors().surface;
  return (
    <View style={[styles.topCorners, styles.bottomCorners, { backgroundColor }, style]}>
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function RowCard({ children, style }: CardProps): ReactNode {
  const borderColor = useColors().divider;
  return (
    <Card style={[styles.clipped, style]}>
      <View style={styles.hiddenFirstDivider}>
        {Children.map(
          children,
          (child) => child && <View style={[styles.divider, { borderColor }]}>{child}</View>,
        )}
      </View>
    </Card>
  );
}

type CardSegmentProps = CardProps & { isFirst: boolean; isLast: boolean };

/** One item of a virtualized list. Consecutive segments look like one `RowCard`. */
export function CardSegment({ isFirst, isLast, children, style }: CardSegmentProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.clipped,
        isFirst ? styles.topCorners : styles.divider,
        isLast && styles.bottomCorners,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  topCorners: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottomCorners: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  clipped: { overflow: 'hidden' },
  divider: { borderTopWidth: 1 },
  hiddenFirstDivider: { marginTop: -1 },
});
