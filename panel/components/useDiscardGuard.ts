import {useWindowEvent} from '@mantine/hooks';
import {useTranslation} from 'react-i18next';
import {useFeedback} from '../../src/context/FeedbackContext';

/** Has the browser ask before the tab closes on unsaved input. Returns `discard`, asking first too. */
export function useDiscardGuard(unsaved: boolean, discard: () => void): () => Promise<void> {
  const {t} = useTranslation();
  const {confirm} = useFeedback();
  useWindowEvent('beforeunload', event => unsaved && event.preventDefault());
  return async () => {
    const labels = {confirmLabel: t('discard'), cancelLabel: t('leave.stay'), destructive: true};
    const question = {...labels, title: t('leave.title'), message: t('leave.message')};
    if (!unsaved || (await confirm(question))) discard();
  };
}
