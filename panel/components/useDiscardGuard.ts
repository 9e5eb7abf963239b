import {useWindowEvent} from '@mantine/hooks';
import {useConfirmDiscard} from '../../src/hooks/useConfirmDiscard';

/** Has the browser ask before the tab closes on unsaved input. Returns `discard`, asking first too. */
export function useDiscardGuard(unsaved: boolean, discard: () => void): () => Promise<void> {
  useWindowEvent('beforeunload', event => unsaved && event.preventDefault());
  return useConfirmDiscard(unsaved, discard);
}
