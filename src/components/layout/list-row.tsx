import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../theme/tokens';
import { Touchable, type TouchableProps } from '../buttons/touchable';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';
import { WrappingRow } from './wrapping-row';

const MAX_TITLE_LINE_COUNT = 4;

export type ListRowProps = Omit<TouchableProps, 'style' | 'children'> & {
  title: string;
  titleColor?: ColorName;
  /** A string is rendered as a caption. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Moves below the text when it is too wide to be beside it. */
  trailing?: ReactNode;
  /** The chevron points up or down on a row with `aria-expanded`. */
  hasChevron?: boolean;
  /** A separate control before the row. Screen readers cannot reach a control inside `leading`. */
  leadingControl?: ReactNode;
  /** A separate control after the row. Screen readers cannot reach a control inside `trailing`. */
  trailingControl?: ReactNode;
};

function getChevronIcon(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-right';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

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
      <WrappingRow trailing={trailing}>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={MAX_TITLE_LINE_COUNT}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </WrappingRow>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name={getChevronIcon(touchableProps['aria-expanded'])} size={20} />
        </View>
      )}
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
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  trailingControl: { justifyContent: 'center', paddingRight: ROW_PADDING, marginLeft: -spacing.sm },
});
