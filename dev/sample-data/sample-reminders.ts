import dayjs from 'dayjs';

import type { Party } from '../../src/domain/parties/party';
import type { ReminderRepeat } from '../../src/domain/reminders/reminder';
import type { GstReturnType } from '../../src/domain/returns/return-types';
import { listPartyTasks } from '../../src/services/parties/read-party';
import { saveReminder, setReminderEnabled } from '../../src/services/reminders';
import type { ScenarioContext } from './scenario';

const LINKED_PERIOD_LABEL = '2026-12';

type SampleReminder = {
  title: string;
  localTime: string;
  repeat?: ReminderRepeat;
  partyName?: string;
  returnType?: GstReturnType;
  isDisabled?: boolean;
};

const SAMPLE_REMINDERS: SampleReminder[] = [
  {
    title: 'Collect December bills',
    localTime: '2027-01-20T16:00',
    partyName: 'Konkan Spice Traders',
    returnType: 'GSTR1',
  },
  {
    title: 'Confirm challan is paid',
    localTime: '2027-01-20T18:30',
    partyName: 'Deccan Auto Parts',
    returnType: 'GSTR3B',
  },
  { title: 'Chase bank statements', localTime: '2027-01-04T10:00', repeat: 'WEEKLY' },
  { title: 'Download GSTR-2B', localTime: '2026-11-14T11:00', repeat: 'MONTHLY' },
  { title: 'Send fee notes', localTime: '2027-02-14T15:00', isDisabled: true },
  { title: 'Get OTP for filing', localTime: '2027-01-18T17:00' },
];

/** `parties` is the result of `createSamplePractice`. */
export function createSampleReminders(context: ScenarioContext, parties: Party[]): void {
  for (const sample of SAMPLE_REMINDERS) {
    const party = parties.find(({ name }) => name === sample.partyName);
    const task = (party ? listPartyTasks(context, party.id) : []).find(
      ({ returnType, periodLabel }) =>
        returnType === sample.returnType && periodLabel === LINKED_PERIOD_LABEL,
    );
    const reminderId = context.generateId();
    saveReminder(context, {
      reminderId,
      values: {
        title: sample.title,
        partyId: party?.id ?? null,
        taskId: task?.id ?? null,
        fireAt: dayjs(sample.localTime).toISOString(),
        repeat: sample.repeat ?? 'NONE',
      },
    });
    if (sample.isDisabled) setReminderEnabled(context, { reminderId, enabled: false });
  }
}
