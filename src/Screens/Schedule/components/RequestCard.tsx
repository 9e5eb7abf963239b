import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {daysIn} from '../../../../domain/schedule/timeOff';
import {Card, CardHeading, Pill, Stack, Text} from '../../../Components';
import {REQUEST_TONES} from '../../../hooks/schedule/tones';
import type {NamedRequest} from '../../../hooks/schedule/useApprovals';
import {useSpanFormat} from '../../../hooks/schedule/useSpanFormat';

interface Props {
  request: NamedRequest;
  children: ReactNode;
}

/** Someone else's request, above what can be done about it. */
const RequestCard = ({request, children}: Props): ReactNode => {
  const {t} = useTranslation('schedule');
  const days = useSpanFormat().days(request);
  return (
    <Card label={`${request.name}, ${days}`}>
      <CardHeading title={request.name} />
      <Stack gap={2}>
        <Stack row wrap justify="space-between" gap={4}>
          <Text variant="header">{days}</Text>
          <Pill tone={REQUEST_TONES[request.status]} label={t('days', {count: daysIn(request)})} />
        </Stack>
        {request.reason ? <Text color="secondary">{request.reason}</Text> : null}
      </Stack>
      {children}
    </Card>
  );
};

export default RequestCard;
