import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { formatPartyCount } from '../../domain/formatting/text-formats';
import {
  useDismissGstr4Prompt,
  useEnableGstr4ForAllFilers,
  useGstr4PromptPartyCount,
} from '../../query-hooks/gstr4-prompt';

export function Gstr4Prompt(): ReactNode {
  const partyCount = useGstr4PromptPartyCount();
  const enableGstr4 = useEnableGstr4ForAllFilers();
  const dismissPrompt = useDismissGstr4Prompt();
  if (!partyCount) return null;

  return (
    <>
      <Banner
        icon="calendar-alert-outline"
        title={`GSTR-4 is off for ${formatPartyCount(partyCount)}`}
        message="Every Composition dealer owes this annual return by 30 June."
        action={{
          label: partyCount === 1 ? 'Turn on' : 'Turn on for all',
          onPress: enableGstr4.mutate,
        }}
        onDismiss={dismissPrompt.mutate}
      />
      {enableGstr4.isPending && <ProgressDialog title="Adding GSTR-4" />}
    </>
  );
}
