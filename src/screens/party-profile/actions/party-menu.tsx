import { useState, type ReactNode } from 'react';

import { IconButton } from '../../../components/buttons/icon-button';
import { ActionSheet, type MenuAction } from '../../../components/overlays/action-sheet';
import type { Party } from '../../../domain/parties/party';
import type { Task } from '../../../domain/tasks/task';
import { BACKLOG_TITLE } from '../../party-form/backlog-sheet';
import { AddBacklogSheet } from './add-backlog-sheet';
import { DeactivationSheet } from './deactivation-sheet';
import { DeletePartySheet } from './delete-party-sheet';

type SheetName = 'MENU' | 'BACKLOG' | 'DEACTIVATION' | 'DELETION';

type Props = { party: Party; tasks: Task[]; onActivate: () => void };

export function PartyMenu({ party, tasks, onActivate }: Props): ReactNode {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const activationAction: MenuAction = party.active
    ? {
        icon: 'pause-circle-outline',
        label: 'Deactivate party',
        description: 'Stops its alerts and keeps its records',
        onPress: () => setOpenSheet('DEACTIVATION'),
      }
    : {
        icon: 'play-circle-outline',
        label: 'Activate party',
        description: 'Brings back its returns and alerts',
        onPress: onActivate,
      };
  const actions: MenuAction[] = [
    { icon: 'history', label: BACKLOG_TITLE, onPress: () => setOpenSheet('BACKLOG') },
    activationAction,
    {
      icon: 'trash-can-outline',
      label: 'Delete party',
      isDestructive: true,
      onPress: () => setOpenSheet('DELETION'),
    },
  ];

  return (
    <>
      <IconButton icon="dots-vertical" label="More actions" onPress={() => setOpenSheet('MENU')} />
      {openSheet === 'MENU' && (
        <ActionSheet title={party.name} actions={actions} onDismiss={closeSheet} />
      )}
      {openSheet === 'BACKLOG' && <AddBacklogSheet party={party} onDismiss={closeSheet} />}
      {openSheet === 'DEACTIVATION' && (
        <DeactivationSheet party={party} tasks={tasks} onDismiss={closeSheet} />
      )}
      {openSheet === 'DELETION' && (
        <DeletePartySheet party={party} taskCount={tasks.length} onDismiss={closeSheet} />
      )}
    </>
  );
}
