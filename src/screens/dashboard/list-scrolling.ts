import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { IsoDate } from '../../domain/calendar/dates';
import type { DashboardListRef } from './dashboard-item';
import type { DueDateItem } from './due-date-list/due-date-items';

/** The first group with `dueDate`, or the first group of the list if there is none. */
type ScrollTarget = { dueDate?: IsoDate };

function findTargetIndex(items: DueDateItem[], { dueDate }: ScrollTarget): number {
  const index = items.findIndex(
    (item) => item.kind === 'GROUP_HEADER' && item.group.dueDate === dueDate,
  );
  return index === -1 ? 0 : index;
}

/** Returns a function that scrolls to a group as soon as `items` is not `null`. */
export function useScrollToGroup(
  listRef: DashboardListRef,
  items: DueDateItem[] | null,
  initialTarget: ScrollTarget | null,
): (target: ScrollTarget) => void {
  const isMotionReduced = useReducedMotion();
  const [target, setTarget] = useState(initialTarget);
  const index = target && items ? findTargetIndex(items, target) : null;

  useEffect(() => {
    if (index === null) return;
    void listRef.current
      ?.scrollToIndex({ index, animated: !isMotionReduced })
      .then(() => setTarget(null));
  }, [index, isMotionReduced, listRef]);

  return setTarget;
}

/** Scrolls the list's header out of view each time `isEnabled` becomes true. */
export function useScrollPastHeader(listRef: DashboardListRef, isEnabled: boolean): void {
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    const list = listRef.current;
    if (!isEnabled || !list) return;

    const offset = list.getFirstItemOffset();
    if (list.getAbsoluteLastScrollOffset() < offset) {
      list.scrollToOffset({ offset, animated: !isMotionReduced });
    }
  }, [isEnabled, isMotionReduced, listRef]);
}
