import {memo, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Chips,
  EmptyState,
  IconButton,
  List,
  SearchField,
  Section,
  Stack,
  Text,
} from '../../../Components';
import {GUTTER} from '../../../constant/measures';
import {useCompany} from '../../../context/CompanyContext';
import type {Day} from '../../../hooks/dispatch/useDay';
import {useNavigate} from '../../../Navigations/useNavigate';
import {BOARD_VIEWS, boardRows, type BoardRow, type BoardView} from '../boardRows';
import {useCallOuts} from '../hooks/useCallOuts';
import BoardSummary from './BoardSummary';
import CallOutCard from './CallOutCard';
import CallOutSheet from './CallOutSheet';
import RouteCard from './RouteCard';
import ShiftRow from './ShiftRow';
import SpareVansButton from './SpareVansButton';
import WaveHeading from './WaveHeading';

const BoardList = ({day}: {day: Day}): ReactNode => {
  const {t} = useTranslation(['dispatch', 'common']);
  const {can} = useCompany();
  const navigate = useNavigate();
  const callOuts = useCallOuts(day);
  const [view, setView] = useState<BoardView>('all');
  const [search, setSearch] = useState<string | null>(null);
  const [coveringId, setCoveringId] = useState<string>();
  const shownView = search === null ? view : 'all';
  const rows = useMemo(
    () => boardRows(day, callOuts, shownView, search ?? ''),
    [day, callOuts, shownView, search],
  );

  function renderRow(row: BoardRow): ReactNode {
    switch (row.kind) {
      case 'section':
        return (
          <Section
            title={t(`sections.${row.name}`)}
            aside={
              <Text variant="label" color="secondary">
                {row.count}
              </Text>
            }
          />
        );
      case 'spares':
        return <SpareVansButton date={day.date} count={row.count} />;
      case 'wave':
        return <WaveHeading date={day.date} wave={row.wave} />;
      case 'route':
        return <RouteCard day={day} status={row.status} />;
      case 'callOut':
        return <CallOutCard callOut={row.callOut} onCover={setCoveringId} />;
      case 'shift':
        return <ShiftRow name={day.nameOf(row.shift.memberId)} shift={row.shift} />;
    }
  }

  const add = {
    label: t('titles.addRoute'),
    onPress: () => navigate.to('RouteForm', {date: day.date}),
  };
  const nothing = search ? 'search' : shownView;
  return (
    <>
      <List
        items={rows}
        kindOf={row => row.kind}
        renderItem={(row, index) => (
          <Stack
            style={index > 0 && (row.kind === 'section' || row.kind === 'wave') && styles.heading}>
            {renderRow(row)}
          </Stack>
        )}
        header={
          <Stack>
            {/* While the keyboard is up, the results need the room. */}
            {search === null && <BoardSummary day={day} />}
            <Stack row gap={4}>
              <Stack grow style={styles.filters}>
                {search === null ? (
                  <Chips<BoardView>
                    label={t('views.label')}
                    options={BOARD_VIEWS.map(value => ({value, label: t(`views.${value}`)}))}
                    value={view}
                    onChange={setView}
                  />
                ) : (
                  <SearchField
                    label={t('searchRoutes')}
                    value={search}
                    autoFocus
                    onChange={setSearch}
                  />
                )}
              </Stack>
              <IconButton
                icon={search === null ? 'search-outline' : 'close'}
                label={t(search === null ? 'common:search' : 'common:close')}
                onPress={() => setSearch(search === null ? '' : null)}
              />
            </Stack>
          </Stack>
        }
        empty={
          <EmptyState
            icon={nothing === 'notReady' ? 'checkmark-done-outline' : 'map-outline'}
            title={t(`empty.${nothing}.title`)}
            message={t(`empty.${nothing}.message`)}
            action={
              (nothing === 'all' || nothing === 'extras') && can('writeAll', 'dispatch')
                ? add
                : undefined
            }
          />
        }
      />
      {coveringId !== undefined && (
        <CallOutSheet day={day} memberId={coveringId} onClose={() => setCoveringId(undefined)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: {paddingTop: 10},
  filters: {marginLeft: -GUTTER, paddingLeft: GUTTER, overflow: 'hidden'},
});

export default memo(BoardList);
