import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {directChannelIdOf} from '../../../../domain/chat/channels';
import {codesOf} from '../../../../domain/dispatch/booking';
import {
  absenceOf,
  dutyOf,
  workingShiftOf,
  type PersonDay,
} from '../../../../domain/dispatch/personDay';
import {Avatar, Card, IconButton, Pill, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../Navigations/useNavigate';
import CallButton from './CallButton';

const TONES = {
  available: 'success',
  preferred: 'accent',
  unavailable: 'neutral',
  inactive: 'neutral',
  onLeave: 'caution',
  calledOut: 'danger',
} as const;

interface Props {
  person: PersonDay;
  number: string | null | undefined;
  onCallOut?(): void;
}

const RosterCard = ({person, number, onCallOut}: Props): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {scope, can} = useCompany();
  const format = useFormat();
  const navigate = useNavigate();
  const {displayName: name, phoneHidden, userId} = person.member;
  const absence = absenceOf(person);
  const shift = workingShiftOf(person);
  const facts = [
    !absence && t(`duties.${dutyOf(person)}`, {code: codesOf(person.routes)}),
    shift && format.clock(shift.start),
    phoneHidden && t('roster.numberHidden'),
  ].filter(Boolean);
  return (
    <Card label={name}>
      <Stack row gap={10}>
        <Avatar name={name} />
        <Stack grow gap={3} align="flex-start">
          <Text variant="strong">{name}</Text>
          {facts.length > 0 && <Text variant="caption">{facts.join(' · ')}</Text>}
          <Pill
            label={absence ? t(`duties.${absence}`) : t(`availability.${person.availability}`)}
            tone={TONES[absence ?? person.availability]}
          />
        </Stack>
        <Stack row gap={0}>
          {onCallOut && (
            <IconButton
              icon="person-remove-outline"
              color="secondary"
              label={t('roster.callOut', {name})}
              onPress={onCallOut}
            />
          )}
          <CallButton name={name} number={number} />
          {!number && userId !== scope.uid && can('writeOwn', 'chat') && (
            <IconButton
              icon="chatbubble-outline"
              color="accent"
              fill="accentTint"
              label={t('roster.message', {name})}
              onPress={() =>
                navigate.to('Thread', {
                  channelId: directChannelIdOf(scope.orgId, scope.uid, userId),
                })
              }
            />
          )}
        </Stack>
      </Stack>
    </Card>
  );
};

export default RosterCard;
