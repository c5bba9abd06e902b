import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { StackHeader } from '../../components/navigation/headers';
import { useTaskDetail } from '../../query-hooks/task-detail';
import { MissingTaskScreen } from '../task-detail/missing-task-screen';
import { FilingDetailsForm } from './filing-details-form';

export function FilingDetailsScreen(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const detail = useTaskDetail(Number(taskId));
  if (detail === undefined) return <Screen />;
  if (detail === null) return <MissingTaskScreen />;

  const { task, party } = detail;
  return (
    <Screen>
      <StackHeader title="Filing details" navigationIcon="close" />
      {task.status === 'DONE' && !task.isPruned ? (
        <FilingDetailsForm task={task} party={party} />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration={<IconIllustration icon="file-document-edit-outline" />}
            title="No filing to record"
            message="Filing details can be added to a return that is marked done and still in History."
          >
            <Button label="Open the return" onPress={() => router.dismissTo(`/task/${task.id}`)} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
