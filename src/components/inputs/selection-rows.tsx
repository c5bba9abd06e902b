import type { ReactNode } from 'react';

import { Icon } from '../display/icon';
import { ListRow, type ListRowProps } from '../layout/list-row';

type Props = ListRowProps & { isChecked: boolean; onPress: () => void };

export function RadioRow({ isChecked, ...rowProps }: Props): ReactNode {
  const icon = isChecked ? (
    <Icon name="radiobox-marked" color="primary" size={24} />
  ) : (
    <Icon name="radiobox-blank" color="outline" size={24} />
  );
  return <ListRow role="radio" aria-checked={isChecked} leading={icon} {...rowProps} />;
}

export function CheckboxRow({ isChecked, ...rowProps }: Props): ReactNode {
  const icon = isChecked ? (
    <Icon name="checkbox-marked" color="primary" size={24} />
  ) : (
    <Icon name="checkbox-blank-outline" color="outline" size={24} />
  );
  return <ListRow role="checkbox" aria-checked={isChecked} leading={icon} {...rowProps} />;
}
