import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useDial} from '../../../hooks/useDial';

const CallDispatchButton = (): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {dispatchPhone} = useCompany().org;
  const dial = useDial();
  return dispatchPhone ? (
    <Button icon="call-outline" label={t('callDispatch')} onPress={() => dial(dispatchPhone)} />
  ) : (
    <Text variant="label" center>
      {t('noDispatchPhone')}
    </Text>
  );
};

export default CallDispatchButton;
