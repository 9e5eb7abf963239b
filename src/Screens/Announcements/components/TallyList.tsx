import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type Tally} from '../../../../domain/announcements/records';
import {AnswerRow, Group, List, Loaded, Segmented} from '../../../Components';
import {useTally} from '../hooks/useTally';
import TallySummary from './TallySummary';

const SIDES = ['drivers', 'staff'] as const;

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
                <TallySummary announcementId={announcementId} tally={tally} />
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
