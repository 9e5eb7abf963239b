import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {clockTimeAt} from '../../../../domain/core/time';
import {Avatar, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';

const Greeting = (): ReactNode => {
  const {t} = useTranslation('home');
  const {me, org} = useCompany();
  const time = clockTimeAt(useNow(), org.timezone);
  const part = time < '12:00' ? 'morning' : time < '18:00' ? 'afternoon' : 'evening';
  return (
    <Stack row gap={10}>
      <Avatar name={me.displayName} size={48} />
      <Stack grow gap={0}>
        <Text variant="section" role="heading" numberOfLines={2}>
          {t(`greeting.${part}`, {name: me.displayName.split(' ')[0]})}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {useFormat().clock(time)} · {org.name}
        </Text>
      </Stack>
    </Stack>
  );
};

export default Greeting;
