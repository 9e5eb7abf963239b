import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFeedback} from '../../../context/FeedbackContext';
import {useCallOutForm} from '../hooks/useCallOutForm';
import CallOutForm from './CallOutForm';

const MyCallOutSheet = ({dates, onClose}: {dates: string[]; onClose(): void}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {toast} = useFeedback();
  const {form, close} = useCallOutForm(useCompany().me.id, dates, onClose);
  return (
    <Sheet title={t('mine.title')} holdsInput onClose={close}>
      <CallOutForm
        form={form}
        dates={dates}
        onSent={() => {
          onClose();
          toast(t('mine.sent'));
        }}
      />
    </Sheet>
  );
};

export default MyCallOutSheet;
