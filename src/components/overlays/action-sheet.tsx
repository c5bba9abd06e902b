import type { ReactNode } from 'react';

import type { IconName } from '../display/icon';
import { IconTile } from '../display/icon-tile';
import { RowCard } from '../layout/card';
import { ListRow } from '../layout/list-row';
import { BottomSheet } from './bottom-sheet';

export type MenuAction = {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

type Props = { title: string; actions: MenuAction[]; onDismiss: () => void };

/** A menu. Pressing an action calls `onDismiss`, then the action's `onPress`. */
export function ActionSheet({ title, actions, onDismiss }: Props): ReactNode {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <RowCard>
        {actions.map(({ icon, label, description, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'overdue' : 'text'}
            subtitle={description}
            leading={<IconTile icon={icon} tone={isDestructive ? 'overdue' : 'primary'} />}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          />
        ))}
      </RowCard>
    </BottomSheet>
  );
}
