import type { ReactNode } from 'react';

import { StackHeader } from '../../components/navigation/headers';
import { useBackHandler } from '../../components/navigation/use-back-handler';

type Props = { title?: string; onBack: () => void };

/** The steps share one route, so the Back button and Android's back action both call `onBack`. */
export function StepHeader({ title = 'Import parties', onBack }: Props): ReactNode {
  useBackHandler(onBack);
  return <StackHeader title={title} onNavigate={onBack} />;
}
