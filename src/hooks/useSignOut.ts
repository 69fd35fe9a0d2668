import { useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { selectDrafts, selectOutboxItems } from '../store/selectors';
import type { RootState } from '../store/createStore';
import { useAppSelector } from './storeHooks';

export interface SignOutSheetProps {
  isVisible: boolean;
  onClose(): void;
  onConfirm(): void;
}

interface SignOutControls {
  requestSignOut(): void;
  sheetProps: SignOutSheetProps;
}

/** True if signing out deletes unsent work, or saved cases that cannot be downloaded again now. */
function selectNeedsConfirmation(state: RootState): boolean {
  return (
    selectOutboxItems(state).length > 0 ||
    selectDrafts(state).length > 0 ||
    (state.session.status === 'signedIn' && !state.sync.isOnline)
  );
}

export function useSignOut(): SignOutControls {
  const { session } = useRuntime();
  const needsConfirmation = useAppSelector(selectNeedsConfirmation);
  const [isVisible, setIsVisible] = useState(false);

  return {
    requestSignOut: () =>
      needsConfirmation ? setIsVisible(true) : session.signOut(),
    sheetProps: {
      isVisible,
      onClose: () => setIsVisible(false),
      onConfirm: session.signOut,
    },
  };
}
