import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { SwitchRow } from '../../components/inputs/switch';
import { formatDeactivationEffect } from '../../domain/parties/party-tasks';
import { usePartyTasks } from '../../query-hooks/parties';
import { useToday } from '../../query-hooks/today';
import type { PartyFieldProps } from './use-party-form';

type Props = PartyFieldProps & { partyId: string };

export function ActiveRow({ form, partyId }: Props): ReactNode {
  const today = useToday();
  const tasks = usePartyTasks(partyId) ?? [];
  const { field, fieldState } = useController({ control: form.control, name: 'active' });
  const isDeactivating = !field.value && fieldState.isDirty && tasks.length > 0;
  return (
    <SwitchRow
      title="Active"
      subtitle={isDeactivating ? formatDeactivationEffect(tasks, today) : undefined}
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}
