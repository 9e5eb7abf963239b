import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useFeedback} from '../context/FeedbackContext';

/** Asks before a screen with unsaved text closes. Returns the way out for after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const {t} = useTranslation();
  const {confirm} = useFeedback();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({data}) => {
    const question = {
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('leave.stay'),
      destructive: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
