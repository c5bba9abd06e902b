import { useMemo, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppList } from '../../components/layout/app-list';
import { Card } from '../../components/layout/card';
import {
  getFilingMonth,
  listRegisterPeriods,
  type RegisterScope,
} from '../../domain/tasks/register';
import { useRegisterRows } from '../../query-hooks/register';
import { useToday } from '../../query-hooks/today';
import { spacing } from '../../theme/tokens';
import { getGridGeometry } from './grid-geometry';
import { GridHeaderRow, GridPartyRow } from './grid-rows';

/** One vertical list inside a horizontal scroll view, so names and cells are always aligned. */
export function RegisterGrid({ returnType, startYear }: RegisterScope): ReactNode {
  const today = useToday();
  const { rows, loadNextPage } = useRegisterRows({ returnType, startYear });
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const viewportWidth = width - insets.left - insets.right - 2 * spacing.lg;
  const geometry = useMemo(() => {
    const periods = listRegisterPeriods({ returnType, startYear });
    return getGridGeometry(periods, getFilingMonth(today), viewportWidth, fontScale);
  }, [returnType, startYear, today, viewportWidth, fontScale]);

  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const rowProps = { geometry, scrollOffset, today };

  return (
    <Card style={styles.card}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        bounces={false}
        overScrollMode="never"
        decelerationRate="fast"
        snapToInterval={geometry.columnWidth}
        scrollEventThrottle={1}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollOffset } } }], {
          useNativeDriver: true,
        })}
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({ x: geometry.initialScrollOffset, animated: false })
        }
      >
        <View style={{ width: geometry.contentWidth }}>
          <GridHeaderRow {...rowProps} />
          <AppList
            data={rows}
            renderItem={({ item }) => <GridPartyRow row={item} {...rowProps} />}
            keyExtractor={(row) => row.id}
            onEndReached={loadNextPage}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.rows}
          />
        </View>
      </Animated.ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden' },
  rows: { paddingBottom: spacing.sm },
});
