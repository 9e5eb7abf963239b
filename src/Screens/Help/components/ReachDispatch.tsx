import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dispatchChannelIdOf} from '../../../../domain/chat/channels';
import {Button, ButtonRow, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useDial} from '../../../hooks/useDial';
import {useNavigate} from '../../../Navigations/useNavigate';

const ReachDispatch = (): ReactNode => {
  const {t} = useTranslation('help');
  const {org, can} = useCompany();
  const dial = useDial();
  const navigate = useNavigate();
  const number = org.dispatchPhone;
  return (
    <ButtonRow>
      {number ? (
        <Button
          compact
          icon="call-outline"
          label={t('call')}
          grow={1}
          onPress={() => dial(number)}
        />
      ) : null}
      {can('writeOwn', 'chat') && (
        <Button
          look="outline"
          compact
          icon="chatbubble-outline"
          label={t('message')}
          grow={1}
          onPress={() => navigate.to('Thread', {channelId: dispatchChannelIdOf(org.id)})}
        />
      )}
      {!number && <Text variant="caption">{t('noNumber')}</Text>}
    </ButtonRow>
  );
};

export default ReachDispatch;
