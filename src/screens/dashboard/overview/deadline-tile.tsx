import type { ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { Touchable } from '../../../components/buttons/touchable';
import { AppText } from '../../../components/display/app-text';
import { useColors } from '../../../theme/theme';
import { radii, spacing, typography, type ColorName } from '../../../theme/tokens';

export type TileStatus = { label: string; color: ColorName };

type Props = {
  title: string;
  titleSuffix?: string;
  caption: string;
  status: TileStatus;
  isHighlighted?: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
};

export function DeadlineTile({
  title,
  titleSuffix,
  caption,
  status,
  isHighlighted = false,
  onPress,
  onLayout,
}: Props): ReactNode {
  const colors = useColors();
  const suffixText = titleSuffix ? ` ${titleSuffix}` : '';
  const borderColor = isHighlighted ? colors.primary : colors.surface;
  return (
    <Touchable
      aria-label={`${title}${suffixText}, ${caption}, ${status.label}`}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={[styles.tile, { backgroundColor: colors.surface, borderColor }]}
    >
      <AppText variant="chip" weight="regular" color="secondaryText" style={styles.titleLine}>
        <AppText variant="barTitle" weight="bold">
          {title}
        </AppText>
        {suffixText}
      </AppText>
      <AppText variant="chip" weight="regular">
        {caption}
      </AppText>
      <AppText variant="chip" color={status.color}>
        {status.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 76,
    paddingHorizontal: spacing.sm,
    paddingVertical: 7,
    borderWidth: 2,
    borderRadius: radii.button,
  },
  titleLine: { lineHeight: typography.barTitle.lineHeight },
});
