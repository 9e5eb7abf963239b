import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useDiscardQuestion} from './useConfirmDiscard';

/** Asks before a screen with unsaved text closes. Returns the way out for after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const ask = useDiscardQuestion();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({data}) => {
    if (saved.current || (await ask())) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
