import { useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { pick } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { showToast } from '../components/overlays/toast';
import { toIsoDate, type IsoInstant } from '../domain/calendar/dates';
import type { ListedReminder, ReminderLink, ReminderValues } from '../domain/reminders/reminder';
import {
  buildReminderDraft,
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
import { useServiceMutation, type ServiceMutation } from './use-service-mutation';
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

export function useReminders(filter: ReminderLink = {}): ListedReminder[] | undefined {
  const reminders = useServiceQuery(['reminders', filter], (context) =>
    listReminders(context, filter),
  );
  useRefetchAt(reminders?.[0]?.nextFireAt ?? null);
  return reminders;
}

/** Read once, when the form opens. Returns `null` when the reminder does not exist. */
export function useInitialReminderValues(reminderId: string): ReminderValues | null {
  const context = useAppContext();
  const [reminder] = useState(() => findReminder(context, reminderId));
  return reminder && pick(reminder, ['title', 'partyId', 'taskId', 'fireAt', 'repeat']);
}

/** Built once, when the form opens. */
export function useReminderDraft(link: ReminderLink): SaveReminderInput {
  const context = useAppContext();
  const [draft] = useState(() => buildReminderDraft(context, link));
  return draft;
}

export function useSaveReminder(onSaved: () => void): ServiceMutation<SaveReminderInput> {
  return useServiceMutation(saveReminder, {
    onSuccess: () => {
      showToast('Reminder saved');
      onSaved();
    },
  });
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
