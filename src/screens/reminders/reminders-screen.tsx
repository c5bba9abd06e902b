import type { ReactNode } from 'react';

import { Screen } from '../../components/layout/screen';
import { TabHeader } from '../../components/navigation/headers';

export function RemindersScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Reminders" />
    </Screen>
  );
}
