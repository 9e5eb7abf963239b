import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../Components';
import {useDevice} from '../../../context/DeviceContext';
import {useFeedback} from '../../../context/FeedbackContext';

const CopyButton = ({label, text}: {label: string; text: string}): ReactNode => {
  const {t} = useTranslation('access');
  const device = useDevice();
  const {toast} = useFeedback();
  function copy(): void {
    device.copyText(text);
    toast(t('copied'));
  }
  return <Button look="outline" compact icon="copy-outline" label={label} onPress={copy} />;
};

export default CopyButton;
