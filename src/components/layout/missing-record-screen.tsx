import type { ReactNode } from 'react';

import { Button } from '../buttons/button';
import { EmptyState, IconIllustration } from '../display/empty-state';
import type { IconName } from '../display/icon';
import { StackHeader } from '../navigation/headers';
import { Screen, ScrollContent } from './screen';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
};

/** The screen of a route whose record does not exist. */
export function MissingRecordScreen({ icon, title, message, action }: Props): ReactNode {
  return (
    <Screen>
      <StackHeader />
      <ScrollContent>
        <EmptyState
          illustration={<IconIllustration icon={icon} tone="neutral" />}
          title={title}
          message={message}
        >
          <Button {...action} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
