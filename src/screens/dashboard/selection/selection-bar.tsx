import { useNavigation } from 'expo-router';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/button';
import { TextButton } from '../../../components/buttons/text-button';
import { BottomBar } from '../../../components/layout/bottom-bar';
import { formatNumber } from '../../../domain/formatting/text-formats';
import type { TaskId } from '../../../domain/tasks/task';
import { useTaskPartyIds } from '../../../query-hooks/dashboard';
import { DocumentRequestSheet } from '../../document-requests/document-request-sheet';
import type { DashboardState } from '../use-dashboard-state';

type RequestSheetProps = { taskIds: TaskId[]; onDismiss: () => void };

function SelectionRequestSheet(props: RequestSheetProps): ReactNode {
  const partyIds = useTaskPartyIds(props.taskIds);
  return partyIds && <DocumentRequestSheet {...props} partyIds={partyIds} />;
}

type Props = { state: DashboardState; onComplete: (taskIds: TaskId[]) => void };

/** Replaces the tab bar while mounted. */
export function SelectionBar({ state, onComplete }: Props): ReactNode {
  const { taskIds, setSelected } = state.selection;
  const navigation = useNavigation();
  const [isRequestingDocuments, setIsRequestingDocuments] = useState(false);
  const isEmpty = taskIds.length === 0;
  const overdueTaskIds = state.dueDateList.groups
    .filter((group) => group.dueDate < state.today)
    .flatMap((group) => group.taskIds);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return (): void => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  return (
    <BottomBar>
      {isEmpty && overdueTaskIds.length > 1 && (
        <TextButton
          label="Select all overdue returns"
          onPress={() => setSelected(overdueTaskIds, true)}
        />
      )}
      <View style={styles.buttons}>
        <Button
          icon="check"
          label={isEmpty ? 'Mark done' : `Mark ${formatNumber(taskIds.length)} done`}
          isDisabled={isEmpty}
          onPress={() => onComplete(taskIds)}
          style={styles.completeButton}
        />
        <Button
          variant="tonal"
          icon="message-text-outline"
          label="Message"
          isDisabled={isEmpty}
          onPress={() => setIsRequestingDocuments(true)}
          style={styles.messageButton}
        />
      </View>
      {isRequestingDocuments && (
        <SelectionRequestSheet
          taskIds={taskIds}
          onDismiss={() => setIsRequestingDocuments(false)}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  completeButton: { flexGrow: 4 },
  messageButton: { flexGrow: 1 },
});
