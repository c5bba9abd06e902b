import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '../../components/buttons/floating-action-button';
import { AppList } from '../../components/layout/app-list';
import { CardSegment } from '../../components/layout/card';
import { SectionHeader } from '../../components/layout/section-header';
import { useScrollDivider } from '../../components/layout/use-scroll-divider';
import { toIsoDate, type IsoDate } from '../../domain/calendar/dates';
import { formatRelativeDate } from '../../domain/formatting/date-formats';
import type { ListedReminder } from '../../domain/reminders/reminder';
import { useIsChannelBlocked } from '../../query-hooks/notifications';
import { useDeleteReminder, useSetReminderEnabled } from '../../query-hooks/reminders';
import { useToday } from '../../query-hooks/today';
import { spacing } from '../../theme/tokens';
import { AlertsOffBanner } from '../notifications/alerts-off-banner';
import { ReminderRow } from './reminder-row';

/** Returns `null` for the section of past reminders. */
function getSectionDate({ nextFireAt }: ListedReminder): IsoDate | null {
  return nextFireAt && toIsoDate(nextFireAt);
}

function isInSection(reminder: ListedReminder | undefined, sectionDate: IsoDate | null): boolean {
  return reminder !== undefined && getSectionDate(reminder) === sectionDate;
}

export function ReminderList({ reminders }: { reminders: ListedReminder[] }): ReactNode {
  const today = useToday();
  const isBlocked = useIsChannelBlocked('REMINDERS');
  const setEnabled = useSetReminderEnabled();
  const deleteReminder = useDeleteReminder();
  const { divider, onScroll } = useScrollDivider();
  const listRef = useRef<FlashListRef<ListedReminder>>(null);
  useScrollToTop(listRef);

  function renderItem({ item, index }: ListRenderItemInfo<ListedReminder>): ReactElement {
    const sectionDate = getSectionDate(item);
    const isFirst = !isInSection(reminders[index - 1], sectionDate);
    const isLast = !isInSection(reminders[index + 1], sectionDate);
    return (
      <View style={isLast && styles.sectionEnd}>
        {isFirst && (
          <SectionHeader title={sectionDate ? formatRelativeDate(sectionDate, today) : 'Past'} />
        )}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <ReminderRow
            reminder={item}
            today={today}
            isBlocked={isBlocked}
            onToggle={setEnabled.mutate}
            onDelete={deleteReminder.mutate}
          />
        </CardSegment>
      </View>
    );
  }

  return (
    <>
      {divider}
      <AppList
        ref={listRef}
        data={reminders}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ListHeaderComponent={<AlertsOffBanner channel="REMINDERS" />}
        ListHeaderComponentStyle={isBlocked && styles.sectionEnd}
        contentContainerStyle={styles.content}
        onScroll={onScroll}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  sectionEnd: { paddingBottom: spacing.sm },
});
