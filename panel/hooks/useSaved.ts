import {useTranslation} from 'react-i18next';
import {useFeedback} from '../../src/context/FeedbackContext';

/** How a dialog ends once the server has taken its form. */
export function useSaved(close: () => void): () => void {
  const {t} = useTranslation();
  const {toast} = useFeedback();
  return () => {
    toast(t('saved'));
    close();
  };
}
