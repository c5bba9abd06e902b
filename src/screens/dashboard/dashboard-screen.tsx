import type { ReactNode } from 'react';

import { Screen } from '../../components/layout/screen';
import { TabHeader } from '../../components/navigation/headers';

export function DashboardScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Dashboard" />
    </Screen>
  );
}
