import { useIsFocused, usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useDiscardGuard } from '../../../components/navigation/use-discard-guard';
import type { Party } from '../../../domain/parties/party';
import { useEditParty } from '../../../query-hooks/party-edits';

type NotesDraft = {
  notes: string;
  hasSaveFailed: boolean;
  changeNotes: (notes: string) => void;
  saveNotes: () => void;
  discardPrompt: ReactNode;
};

/**
 * Holds edited notes until they are saved. It also saves when the screen loses focus, before the
 * screen is removed and when the app leaves the foreground. After a failed save, removing the
 * screen asks for confirmation.
 */
export function useNotesDraft(party: Party): NotesDraft {
  const [unsavedNotes, setUnsavedNotes] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const blockedNavigation = useRef<{ repeat: () => void } | null>(null);
  const isScreenFocused = useIsFocused();

  const editParty = useEditParty({
    onSuccess: ({ party: savedParty }) => {
      setUnsavedNotes((notes) => (notes === savedParty.notes ? null : notes));
      setHasSaveFailed(false);
      blockedNavigation.current?.repeat();
    },
    onError: () => {
      setHasSaveFailed(true);
      blockedNavigation.current = null;
    },
  });

  function saveNotes(): void {
    if (unsavedNotes === null) return;
    editParty.mutate({ partyId: party.id, values: { notes: unsavedNotes } });
  }
  const saveLatestNotes = useEffectEvent(saveNotes);

  const { discardPrompt } = useDiscardGuard(hasSaveFailed);
  usePreventRemove(unsavedNotes !== null && !hasSaveFailed, (navigation) => {
    blockedNavigation.current = navigation;
    saveNotes();
  });

  useEffect(() => {
    if (!isScreenFocused) saveLatestNotes();
  }, [isScreenFocused]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') saveLatestNotes();
    });
    return (): void => subscription.remove();
  }, []);

  return {
    notes: unsavedNotes ?? party.notes,
    hasSaveFailed,
    changeNotes: setUnsavedNotes,
    saveNotes,
    discardPrompt,
  };
}
