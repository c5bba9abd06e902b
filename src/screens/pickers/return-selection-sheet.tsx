import { intersectionWith, xorWith } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TextButton } from '../../components/buttons/text-button';
import { CheckboxRow } from '../../components/inputs/selection-rows';
import { AppList } from '../../components/layout/app-list';
import { CardSegment } from '../../components/layout/card';
import { SectionHeader } from '../../components/layout/section-header';
import { BottomSheet } from '../../components/overlays/bottom-sheet';
import { SheetActions, SheetMessage } from '../../components/overlays/confirm-sheet';
import { formatDate } from '../../domain/formatting/date-formats';
import { formatReturn } from '../../domain/formatting/return-formats';
import { isSameReturn, type ExpectedTask, type ReturnKey } from '../../domain/tasks/task';

type Props<Item> = {
  title: string;
  message: string;
  /** Returns whose due date has passed. */
  tasks: Item[];
  initialSelection: ReturnKey[];
  cancelLabel?: string;
  formatConfirmLabel: (selectedCount: number) => string;
  onConfirm: (selectedTasks: Item[]) => void;
  onDismiss: () => void;
};

export function ReturnSelectionSheet<Item extends ExpectedTask>({
  title,
  message,
  tasks,
  initialSelection,
  cancelLabel,
  formatConfirmLabel,
  onConfirm,
  onDismiss,
}: Props<Item>): ReactNode {
  const [selectedKeys, setSelectedKeys] = useState(initialSelection);
  const selectedTasks = intersectionWith(tasks, selectedKeys, isSameReturn);

  const header = (
    <View>
      <SheetMessage>{message}</SheetMessage>
      <SectionHeader
        title={`${selectedTasks.length} of ${tasks.length} selected`}
        trailing={
          selectedTasks.length > 0 ? (
            <TextButton label="Clear all" onPress={() => setSelectedKeys([])} />
          ) : (
            <TextButton label="Select all" onPress={() => setSelectedKeys(tasks)} />
          )
        }
      />
    </View>
  );
  const footer = (
    <SheetActions
      cancelLabel={cancelLabel}
      confirmLabel={formatConfirmLabel(selectedTasks.length)}
      onConfirm={() => onConfirm(selectedTasks)}
      onDismiss={onDismiss}
    />
  );

  return (
    <BottomSheet title={title} footer={footer} onDismiss={onDismiss} hasVirtualizedList>
      <AppList
        data={tasks}
        keyExtractor={(task) => `${task.returnType} ${task.periodLabel}`}
        ListHeaderComponent={header}
        renderItem={({ item: task, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === tasks.length - 1}>
            <CheckboxRow
              title={formatReturn(task)}
              subtitle={`Was due ${formatDate(task.dueDate)}`}
              isChecked={selectedTasks.includes(task)}
              onPress={() => setSelectedKeys((keys) => xorWith(keys, [task], isSameReturn))}
            />
          </CardSegment>
        )}
      />
    </BottomSheet>
  );
}
