import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {matchesSearch} from '../../../../domain/core/text';
import {codesOf} from '../../../../domain/dispatch/booking';
import {replaceDriver} from '../../../../domain/dispatch/callables';
import type {Candidate} from '../../../../domain/dispatch/replacement';
import type {Shift} from '../../../../domain/schedule/shifts';
import {Button, EmptyState, Group, Loaded, SearchField, Text} from '../../../Components';
import {useFeedback} from '../../../context/FeedbackContext';
import {useCall} from '../../../hooks/data/useCall';
import type {Day} from '../../../hooks/dispatch/useDay';
import {useAction} from '../../../hooks/useAction';
import {useCandidates} from '../hooks/useCandidates';
import {usePhoneBook} from '../hooks/usePhoneBook';
import CandidateRow from './CandidateRow';

const PAGE = 8;

interface Props {
  day: Day;
  shift: Shift;
  onCovered(): void;
}

const Candidates = ({day, shift, onCovered}: Props): ReactNode => {
  const {t} = useTranslation(['dispatch', 'common']);
  const {confirm, toast} = useFeedback();
  const call = useCall();
  const candidates = useCandidates(day, shift);
  const numbers = usePhoneBook();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(PAGE);
  const {memberId, date, start} = shift;
  const code = codesOf(day.routes.filter(route => route.memberId === memberId));

  const choose = useAction(async ({id, member: {displayName: name}}: Candidate) => {
    const agreed = await confirm({
      title: t('cover.question', {name}),
      message: t(code ? 'cover.takesRoute' : 'cover.takesShift', {code, start}),
      confirmLabel: t('cover.confirm'),
    });
    if (!agreed) return;
    await call(replaceDriver, {memberId, date, replacementId: id});
    onCovered();
    toast(t('cover.done', {name}));
  });

  function listed(ranked: Candidate[]): ReactNode {
    if (ranked.length === 0) {
      return (
        <EmptyState
          icon="people-outline"
          tone="caution"
          title={t('cover.nobody')}
          message={t('cover.nobodyDetail')}
        />
      );
    }
    const matches = search
      ? ranked.filter(({member}) => matchesSearch(member.displayName, search))
      : ranked;
    return (
      <>
        <Text color="secondary">
          {t(code ? 'cover.forRoute' : 'cover.forShift', {code, start})}
        </Text>
        {ranked.length > PAGE && (
          <SearchField label={t('searchDrivers')} value={search} onChange={setSearch} />
        )}
        <Group>
          {matches.slice(0, shown).map(candidate => (
            <CandidateRow
              key={candidate.id}
              candidate={candidate}
              number={numbers.get(candidate.id)}
              disabled={choose.busy}
              onChoose={() => choose.run(candidate)}
            />
          ))}
        </Group>
        {matches.length === 0 && (
          <Text color="secondary" center>
            {t('common:noMatches')}
          </Text>
        )}
        {matches.length > shown && (
          <Button look="link" label={t('common:loadMore')} onPress={() => setShown(shown + PAGE)} />
        )}
      </>
    );
  }
  return <Loaded source={candidates}>{listed}</Loaded>;
};

export default Candidates;
