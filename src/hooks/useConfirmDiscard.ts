import {useTranslation} from 'react-i18next';
import {useFeedback} from '../context/FeedbackContext';

/** Wraps what throws a form's text away, so that it asks first if there is any. */
export function useConfirmDiscard(unsaved: boolean, discard: () => unknown): () => Promise<void> {
  const {t} = useTranslation();
  const {confirm} = useFeedback();
  return async () => {
    const question = {
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('leave.stay'),
      destructive: true,
    };
    if (!unsaved || (await confirm(question))) await discard();
  };
}
