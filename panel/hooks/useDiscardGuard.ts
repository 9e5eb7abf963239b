import {useId, useLayoutEffect} from 'react';
import {requiredContext} from '../../src/context/requiredContext';
import {useConfirmDiscard, useDiscardQuestion} from '../../src/hooks/useConfirmDiscard';

const [UnsavedFormsContext, useUnsavedForms] = requiredContext<Set<string>>('UnsavedForms');
export {UnsavedFormsContext};

/** While `unsaved`, every way of leaving the page asks first. */
export function useUnsaved(unsaved: boolean): void {
  const forms = useUnsavedForms();
  const id = useId();
  useLayoutEffect(() => {
    if (unsaved) forms.add(id);
    return () => void forms.delete(id);
  }, [forms, id, unsaved]);
}

/** `useUnsaved` for a form with its own way out. Returns `discard`, asking first too. */
export function useDiscardGuard(unsaved: boolean, discard: () => void): () => Promise<void> {
  useUnsaved(unsaved);
  return useConfirmDiscard(unsaved, discard);
}

/** For a way out that the router doesn't see, such as signing out. */
export function useMayLeave(): () => Promise<boolean> {
  const forms = useUnsavedForms();
  const ask = useDiscardQuestion();
  return async () => forms.size === 0 || ask();
}
