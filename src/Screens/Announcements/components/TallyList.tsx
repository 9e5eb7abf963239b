import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {remindOfPolicy} from '../../../../domain/announcements/callables';
import {missingFrom, type Tally} from '../../../../domain/announcements/records';
import {
  AnswerRow,
  Button,
  Card,
  Group,
  List,
  Loaded,
  Ring,
  Segmented,
  Stack,
  Text,
} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFeedback} from '../../../context/FeedbackContext';
import {useCall} from '../../../hooks/data/useCall';
import {useAction} from '../../../hooks/useAction';
import {useFormat} from '../../../hooks/useFormat';
import {useTally, type PolicyTally} from '../hooks/useTally';

const SIDES = ['drivers', 'staff'] as const;

const Summary = ({
  announcementId,
  tally,
}: {
  announcementId: string;
  tally: PolicyTally;
}): ReactNode => {
  const {t} = useTranslation('announcements');
  const {can} = useCompany();
  const {toast} = useFeedback();
  const format = useFormat();
  const call = useCall();
  const {drivers, staff, remindedAt} = tally;
  const missing = missingFrom(tally).length;
  const remind = useAction(async () => {
    const {reminded} = await call(remindOfPolicy, {announcementId});
    toast(t('tally.reminded', {count: reminded}));
  });
  return (
    <Card>
      <Stack row gap={14}>
        <Ring done={drivers.done} total={drivers.total} />
        <Stack grow gap={2}>
          <Text variant="section">
            {t('tally.drivers', {done: drivers.done, total: drivers.total})}
          </Text>
          <Text variant="secondary">
            {t('tally.staff', {done: staff.done, total: staff.total})}
          </Text>
        </Stack>
      </Stack>
      {missing > 0 && can('writeAll', 'announcements') && (
        <Button
          look="tinted"
          compact
          icon="notifications-outline"
          label={t('tally.remind', {count: missing})}
          busy={remind.busy}
          onPress={remind.run}
        />
      )}
      {remindedAt !== null && (
        <Text variant="caption" center>
          {t('tally.lastReminder', {when: format.moment(remindedAt)})}
        </Text>
      )}
    </Card>
  );
};

/** A policy update, above who has and hasn't acknowledged it. */
const TallyList = ({
  announcementId,
  children,
}: {
  announcementId: string;
  children: ReactNode;
}): ReactNode => {
  const {t} = useTranslation('announcements');
  const source = useTally(announcementId);
  const [side, setSide] = useState<keyof Tally>('drivers');
  return (
    <List
      items={source.data?.[side].answers ?? []}
      renderItem={answer => (
        <Group>
          <AnswerRow answer={answer} />
        </Group>
      )}
      header={
        <>
          {children}
          <Loaded source={source}>
            {tally => (
              <>
                <Summary announcementId={announcementId} tally={tally} />
                <Segmented<keyof Tally>
                  label={t('tally.whose')}
                  options={SIDES.map(value => ({value, label: t(`tally.sides.${value}`)}))}
                  value={side}
                  onChange={setSide}
                />
              </>
            )}
          </Loaded>
        </>
      }
    />
  );
};

export default TallyList;
