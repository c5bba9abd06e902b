import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SegmentedControl } from '../../../components/inputs/segmented-control';
import { AppList } from '../../../components/layout/app-list';
import { CardSegment } from '../../../components/layout/card';
import { useScrollDivider } from '../../../components/layout/use-scroll-divider';
import type { Party } from '../../../domain/parties/party';
import { groupPartyTasks } from '../../../domain/parties/party-tasks';
import type { Task } from '../../../domain/tasks/task';
import { useReminders } from '../../../query-hooks/reminders';
import { useToday } from '../../../query-hooks/today';
import { spacing } from '../../../theme/tokens';
import { NOTES_INPUT_MAX_HEIGHT } from '../notes/notes-card';
import { EmptySection } from './empty-section';
import {
  getItemKey,
  listPendingItems,
  type ProfileItem,
  type ProfileSection,
} from './profile-items';
import { ProfileRow } from './profile-row';

/** Keeps the header's notes field above the keyboard. `bottomOffset` is measured from the caret. */
function renderScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView {...props} bottomOffset={NOTES_INPUT_MAX_HEIGHT} />;
}

type Props = { party: Party; tasks: Task[]; header: ReactNode; footer: ReactNode };

/** The profile's scrolling content: `header`, the rows of the selected section, then `footer`. */
export function ProfileList({ party, tasks, header, footer }: Props): ReactNode {
  const today = useToday();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const { divider, onScroll } = useScrollDivider();
  const reminders = useReminders({ partyId: party.id }) ?? [];
  const [section, setSection] = useState<ProfileSection>('PENDING');
  const [isLaterExpanded, setIsLaterExpanded] = useState(false);

  const taskGroups = groupPartyTasks(tasks, today);
  const itemsBySection: Record<ProfileSection, ProfileItem[]> = {
    PENDING: listPendingItems(taskGroups, isLaterExpanded),
    DONE: taskGroups.closedTasks.map((task) => ({ kind: 'CLOSED_TASK', task })),
    REMINDERS: reminders.map((reminder) => ({ kind: 'REMINDER', reminder })),
  };
  const items = itemsBySection[section];

  return (
    <>
      {divider}
      <AppList
        data={items}
        keyExtractor={getItemKey}
        getItemType={(item) => item.kind}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <ProfileRow
              item={item}
              today={today}
              onToggleLater={() => setIsLaterExpanded(!isLaterExpanded)}
            />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <SegmentedControl<ProfileSection>
              label="Section to show"
              options={[
                { value: 'PENDING', label: `Pending ${taskGroups.dueTasks.length}` },
                { value: 'DONE', label: `Done ${taskGroups.closedTasks.length}` },
                { value: 'REMINDERS', label: `Reminders ${reminders.length}` },
              ]}
              value={section}
              onChange={setSection}
            />
          </View>
        }
        ListEmptyComponent={<EmptySection party={party} section={section} />}
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
        onScroll={onScroll}
        renderScrollComponent={renderScrollView}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
