import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { IconButton } from '../../../components/buttons/icon-button';
import { DatePicker } from '../../../components/inputs/date-picker';
import { StackHeader } from '../../../components/navigation/headers';
import { useBackHandler } from '../../../components/navigation/use-back-handler';
import { ActionSheet, type MenuAction } from '../../../components/overlays/action-sheet';
import { OptionSheet } from '../../../components/overlays/option-sheet';
import { formatCount, formatNumber } from '../../../domain/formatting/text-formats';
import { WORKFLOW_STATUS_OPTIONS } from '../../../domain/tasks/task';
import type { DashboardState } from '../use-dashboard-state';
import type { BulkEdits } from './use-bulk-edits';

type Overlay = 'MENU' | 'WORKFLOW_STATUS' | 'DUE_DATE';

type Props = { state: DashboardState; bulkEdits: BulkEdits };

export function SelectionHeader({ state, bulkEdits }: Props): ReactNode {
  const { taskIds, isSelected, endSelection } = state.selection;
  const { groups } = state.dueDateList;
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  useBackHandler(endSelection, useIsFocused() && overlay === null);

  const menuActions: MenuAction[] = [
    {
      icon: 'progress-check',
      label: 'Set progress',
      onPress: () => setOverlay('WORKFLOW_STATUS'),
    },
    { icon: 'calendar-edit', label: 'Change due date', onPress: () => setOverlay('DUE_DATE') },
    {
      icon: 'calendar-refresh',
      label: 'Reset due date',
      description: 'Back to the official date',
      onPress: () => bulkEdits.setEditedDueDate({ taskIds, editedDueDate: null }),
    },
    {
      icon: 'minus-circle-outline',
      label: 'Not applicable',
      description: 'Close without recording a filing',
      onPress: () => bulkEdits.markTasksNotApplicable(taskIds),
    },
  ];

  return (
    <>
      <StackHeader
        title={`${formatNumber(taskIds.length)} selected`}
        navigationIcon="close"
        onNavigate={endSelection}
      >
        {state.searchText === null && (
          <IconButton icon="magnify" label="Search" onPress={() => state.changeSearchText('')} />
        )}
        {taskIds.length > 0 && (
          <IconButton
            icon="dots-vertical"
            label="More actions"
            onPress={() => setOverlay('MENU')}
          />
        )}
      </StackHeader>
      {overlay === 'MENU' && (
        <ActionSheet
          title={formatCount(taskIds.length, 'return')}
          actions={menuActions}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'WORKFLOW_STATUS' && (
        <OptionSheet
          label="Set progress"
          options={WORKFLOW_STATUS_OPTIONS}
          value={null}
          onChange={(workflowStatus) => {
            if (workflowStatus) bulkEdits.setWorkflowStatus({ taskIds, workflowStatus });
          }}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'DUE_DATE' && (
        <DatePicker
          title="New due date"
          date={groups.find((group) => group.taskIds.some(isSelected))?.dueDate ?? state.today}
          onConfirm={(editedDueDate) => {
            closeOverlay();
            bulkEdits.setEditedDueDate({ taskIds, editedDueDate });
          }}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
}
