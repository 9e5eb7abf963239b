import {useTranslation} from 'react-i18next';
import {useFeedback} from '../context/FeedbackContext';

export function useDiscardQuestion(): () => Promise<boolean> {
  const {t} = useTranslation();
  const {confirm} = useFeedback();
  return () =>
    confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('leave.stay'),
      destructive: true,
    });
}

/** Wraps what throws a form's text away, so that it asks first if there is any. */
export function useConfirmDiscard(unsaved: boolean, discard: () => unknown): () => Promise<void> {
  const ask = useDiscardQuestion();
  return async () => {
    if (!unsaved || (await ask())) await discard();
  };
}
