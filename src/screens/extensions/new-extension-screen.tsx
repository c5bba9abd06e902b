import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Screen } from '../../components/layout/screen';
import { toIsoDate } from '../../domain/calendar/dates';
import { useAppContext } from '../../query-hooks/app-context';
import { useTaskDetail } from '../../query-hooks/task-detail';
import { ExtensionForm } from './extension-form';
import type { NewExtensionParams } from './new-extension-route';

export function NewExtensionScreen(): ReactNode {
  const { taskId, date = '' } = useLocalSearchParams<NewExtensionParams>();
  const [extensionId] = useState(useAppContext().generateId);
  const sourceDetail = useTaskDetail(Number(taskId));
  if (sourceDetail === undefined) return <Screen />;

  const sourceTask = sourceDetail?.task;
  const isValidDate = toIsoDate(date) === date;
  return (
    <ExtensionForm
      isNew
      extensionId={extensionId}
      sourceTaskId={sourceTask?.id}
      initialValues={{
        returnType: sourceTask?.returnType ?? 'GSTR3B',
        periodLabel: sourceTask?.periodLabel ?? '',
        extendedDueDate: isValidDate ? date : '',
        scope: { kind: 'ALL' },
        notificationNumber: null,
      }}
    />
  );
}
