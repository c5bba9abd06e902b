import { router } from 'expo-router';

import { showErrorToast } from '../../components/overlays/toast';
import { buildCallUrl } from '../../domain/document-requests/contact-links';
import type { Party } from '../../domain/parties/party';
import { useAppContext } from '../../query-hooks/app-context';

type CallParty = (party: Pick<Party, 'id' | 'mobileNumber'>) => Promise<void>;

/** Returns a function that opens the dialer, or offers to add the party's missing number. */
export function useCallParty(): CallParty {
  const { linkOpener } = useAppContext();

  return async ({ id, mobileNumber }) => {
    if (mobileNumber === null) {
      showErrorToast('No mobile number saved', [
        { label: 'Add number', onPress: () => router.push(`/party/${id}/edit`) },
      ]);
      return;
    }
    const isOpened = await linkOpener.openUrl(buildCallUrl(mobileNumber));
    if (!isOpened) showErrorToast(`Could not start the call. The number is ${mobileNumber}.`);
  };
}
