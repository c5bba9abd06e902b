import type { ComponentProps, ReactNode } from 'react';

import { BackupPrompt } from '../../backup/backup-prompt';
import { AlertOfferPrompt } from '../../notifications/alert-offer-prompt';
import { AlertsOffBanner } from '../../notifications/alerts-off-banner';
import { Gstr4Prompt } from '../../parties/gstr4-prompt';
import { CompletionMeter } from './completion-meter';
import { DeadlineStrip } from './deadline-strip';

/** The parent sets the gap between the parts. */
export function MonthOverview(props: ComponentProps<typeof DeadlineStrip>): ReactNode {
  return (
    <>
      <AlertsOffBanner />
      <CompletionMeter summary={props.summary} />
      <DeadlineStrip {...props} />
      <AlertOfferPrompt />
      <Gstr4Prompt />
      <BackupPrompt />
    </>
  );
}
