import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../theme/tokens';
import { Touchable, type TouchableProps } from '../buttons/touchable';
import { AppText } from '../display/app-text';
import { Icon } from '../display/icon';

export type ListRowProps = Omit<TouchableProps, 'style' | 'children'> & {
  title: string;
  titleColor?: ColorName;
  /** A string is rendered as a caption. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** A separate control before the row. Screen readers cannot reach a control inside `leading`. */
  leadingControl?: ReactNode;
  /** A separate control after the row. Screen readers cannot reach a control inside `trailing`. */
  trailingControl?: ReactNode;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron = false,
  leadingControl,
  trailingControl,
  ...touchableProps
}: ListRowProps): ReactNode {
  const contentStyle = [styles.content, leadingControl ? styles.contentAfterControl : null];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </>
  );

  return (
    <View style={styles.row}>
      {leadingControl}
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailingControl ? <View style={styles.trailingControl}>{trailingControl}</View> : null}
    </View>
  );
}

const ROW_PADDING = 14;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    minHeight: 57,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 9,
  },
  contentAfterControl: { paddingLeft: 0 },
  text: { flex: 1, gap: 1 },
  trailingControl: { justifyContent: 'center', paddingRight: ROW_PADDING, marginLeft: -spacing.sm },
});
