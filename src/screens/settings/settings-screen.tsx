import type { ReactNode } from 'react';

import { Screen } from '../../components/layout/screen';
import { TabHeader } from '../../components/navigation/headers';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  );
}
