import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useColors } from '../../theme/theme';

type ScrollDivider = {
  /** Render this directly above the scroll view. */
  divider: ReactNode;
  onScroll: NonNullable<ScrollViewProps['onScroll']>;
};

/** Separates a header from a scroll view while content is scrolled under it. */
export function useScrollDivider(): ScrollDivider {
  const backgroundColor = useColors().outline;
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    divider: <View style={[styles.divider, isScrolled && { backgroundColor }]} />,
    onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
  };
}

const styles = StyleSheet.create({ divider: { height: 1, opacity: 0.35 } });
