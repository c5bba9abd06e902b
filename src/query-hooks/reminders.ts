import { useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect } from 'react';

import { showToast } from '../components/overlays/toast';
import { toIsoDate, type IsoInstant } from '../domain/calendar/dates';
import type { ListedReminder, Reminder, ReminderFilter } from '../domain/reminders/reminder';
import {
  deleteReminder,
  findReminder,
  listReminders,
  restoreReminder,
  saveReminder,
  setReminderEnabled,
  type ReminderToggle,
  type SaveReminderInput,
} from '../services/reminders';
import { useAppContext } from './app-context';
import { useToday } from './today';
import {
  useServiceMutation,
  type MutationOptions,
  type ServiceMutation,
} from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

/** Refetches the lists when `fireAt` passes, if that is today. Midnight refetches every query. */
function useRefetchAt(fireAt: IsoInstant | null): void {
  const { clock } = useAppContext();
  const queryClient = useQueryClient();
  const today = useToday();

  useEffect(() => {
    if (fireAt === null || toIsoDate(fireAt) !== today) return;
    const timer = setTimeout(
      () => void queryClient.invalidateQueries({ queryKey: ['reminders'] }),
      dayjs(fireAt).add(1, 'second').diff(clock.getNow()),
    );
    return (): void => clearTimeout(timer);
  }, [clock, fireAt, queryClient, today]);
}

export function useReminders(filter: ReminderFilter = {}): ListedReminder[] | undefined {
  const reminders = useServiceQuery(['reminders', filter], (context) =>
    listReminders(context, filter),
  );
  useRefetchAt(reminders?.[0]?.nextFireAt ?? null);
  return reminders;
}

/** Returns `null` when the reminder does not exist. */
export function useReminder(reminderId: string): Reminder | null | undefined {
  return useServiceQuery(['reminder', reminderId], (context) => findReminder(context, reminderId));
}

export function useSaveReminder(
  options: MutationOptions<SaveReminderInput, Reminder>,
): ServiceMutation<SaveReminderInput> {
  return useServiceMutation(saveReminder, options);
}

export function useSetReminderEnabled(): ServiceMutation<ReminderToggle> {
  return useServiceMutation(setReminderEnabled);
}

/** Deletes the reminder with the given id and shows a toast with Undo. */
export function useDeleteReminder(onDeleted?: () => void): ServiceMutation<string> {
  const restore = useServiceMutation(restoreReminder);
  return useServiceMutation(deleteReminder, {
    onSuccess: (reminder) => {
      if (!reminder) return;
      showToast('Reminder deleted', [{ label: 'Undo', onPress: () => restore.mutate(reminder) }]);
      onDeleted?.();
    },
  });
}
