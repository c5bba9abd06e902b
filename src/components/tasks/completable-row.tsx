import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { TaskId } from '../../domain/tasks/task';
import { Touchable } from '../buttons/touchable';
import { Icon } from '../display/icon';
import { ListRow, type ListRowProps } from '../layout/list-row';

const COLLAPSE_DELAY_MS = 150;
const COLLAPSE_DURATION_MS = 140;
/** A successful write removes the row within this time. After a failed write, the row reappears. */
const RESTORE_DELAY_MS = 800;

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
  onComplete: (taskId: TaskId) => void;
};

/** A row whose checkbox fills, collapses the row and then calls `onComplete`. */
export function CompletableRow({ taskId, taskName, onComplete, ...rowProps }: Props): ReactNode {
  // An id instead of a boolean, because FlashList reuses this instance for other tasks.
  const [checkedTaskId, setCheckedTaskId] = useState<TaskId | null>(null);
  const isChecked = checkedTaskId === taskId;
  const rowHeight = useSharedValue(0);
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: isChecked ? animateCollapse(0) : 1,
    marginBottom: isChecked ? animateCollapse(-rowHeight.get()) : 0,
  }));

  function restoreRow(): void {
    setCheckedTaskId((currentTaskId) => (currentTaskId === taskId ? null : currentTaskId));
  }

  function startCompletion(): void {
    if (isChecked) return;
    setCheckedTaskId(taskId);
    void impactAsync(ImpactFeedbackStyle.Light);
    // Never cancelled: the task must be completed even if the row unmounts during the animation.
    setTimeout(() => {
      onComplete(taskId);
      setTimeout(restoreRow, RESTORE_DELAY_MS);
    }, COLLAPSE_DELAY_MS + COLLAPSE_DURATION_MS);
  }

  const checkbox = (
    <Touchable
      role="checkbox"
      aria-label={`Mark ${taskName} done`}
      aria-checked={isChecked}
      onPress={startCompletion}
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
