import { useRecyclingState } from '@shopify/flash-list';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { TaskId } from '../../domain/tasks/task';
import { useCompleteTasks } from '../../query-hooks/task-edits';
import { Touchable } from '../buttons/touchable';
import { Icon } from '../display/icon';
import { ListRow, type ListRowProps } from '../layout/list-row';

const COLLAPSE_DELAY_MS = 150;
const COLLAPSE_DURATION_MS = 140;

/** With reduced motion, the value jumps to `targetValue` after the same delay. */
function animateCollapse(targetValue: number): number {
  'worklet';
  const timing = { duration: COLLAPSE_DURATION_MS, reduceMotion: ReduceMotion.System };
  return withDelay(COLLAPSE_DELAY_MS, withTiming(targetValue, timing), ReduceMotion.Never);
}

type Props = Omit<ListRowProps, 'leadingControl'> & {
  taskId: TaskId;
  /** Identifies the task in the accessible name of the checkbox. */
  taskName: string;
};

/**
 * A row whose checkbox completes the task. The row stays checked and collapsed until the mutation
 * settles: after a success the list has removed it by then, and after a failure it reappears.
 */
export function CompletableRow({ taskId, taskName, ...rowProps }: Props): ReactNode {
  const completion = useCompleteTasks({
    isLongRunning: true,
    refetchDelayMs: COLLAPSE_DELAY_MS + COLLAPSE_DURATION_MS,
  });
  // Resets when the list reuses this instance for another task.
  const [isPressed, setIsPressed] = useRecyclingState(false, [taskId]);
  const isChecked = isPressed && completion.isPending;
  const rowHeight = useSharedValue(0);
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: isChecked ? animateCollapse(0) : 1,
    marginBottom: isChecked ? animateCollapse(-rowHeight.get()) : 0,
  }));

  function completeTask(): void {
    if (isChecked) return;
    completion.mutate([taskId]);
    setIsPressed(true, /* skipParentLayout */ true);
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  const checkbox = (
    <Touchable
      role="checkbox"
      aria-label={`Mark ${taskName} done`}
      aria-checked={isChecked}
      onPress={completeTask}
      style={styles.checkbox}
    >
      {isChecked ? (
        <Icon name="check-circle" color="done" size={24} />
      ) : (
        <Icon name="circle-outline" color="outline" size={24} />
      )}
    </Touchable>
  );

  return (
    <View style={styles.clipped}>
      <Animated.View
        onLayout={(event) => rowHeight.set(event.nativeEvent.layout.height)}
        style={collapseStyle}
      >
        <ListRow {...rowProps} leadingControl={checkbox} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  // Aligns the title with that of a row that starts with a `PartyAvatar`.
  checkbox: { width: 64, alignItems: 'center', justifyContent: 'center' },
});
