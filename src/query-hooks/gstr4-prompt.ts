import { showToast } from '../components/overlays/toast';
import { formatPartyCount } from '../domain/formatting/text-formats';
import {
  countGstr4PromptParties,
  dismissGstr4Prompt,
  enableGstr4ForAllFilers,
} from '../services/parties/gstr4-prompt';
import { useServiceMutation, type ServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useGstr4PromptPartyCount(): number | undefined {
  return useServiceQuery(['gstr4-prompt-party-count'], countGstr4PromptParties);
}

export function useDismissGstr4Prompt(): ServiceMutation<void> {
  return useServiceMutation(dismissGstr4Prompt);
}

export function useEnableGstr4ForAllFilers(): ServiceMutation<void> {
  return useServiceMutation(enableGstr4ForAllFilers, {
    isLongRunning: true,
    onSuccess: (partyCount) => showToast(`GSTR-4 is on for ${formatPartyCount(partyCount)}`),
  });
}
