import { memo, type ComponentProps, type ReactNode } from 'react';

import { AlertsOffBanner } from '../../notifications/alerts-off-banner';
import { CompletionMeter } from './completion-meter';
import { DeadlineStrip } from './deadline-strip';

type Props = ComponentProps<typeof DeadlineStrip>;

/** The parent sets the gap between the parts. */
export const MonthOverview = memo(function MonthOverview(props: Props): ReactNode {
  return (
    <>
      <AlertsOffBanner />
      <CompletionMeter summary={props.summary} />
      <DeadlineStrip {...props} />
    </>
  );
});
