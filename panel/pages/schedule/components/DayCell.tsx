import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoPencil, IoWarning} from 'react-icons/io5';
import {obstacleToPlanning} from '../../../../domain/schedule/drafts';
import type {PlannedCell} from '../../../../domain/schedule/weekPlan';
import {tintOf, type Tone} from '../../../../src/constant/colors';
import {useCompany} from '../../../../src/context/CompanyContext';
import {KIND_TONES} from '../../../../src/hooks/schedule/tones';
import {useFormat} from '../../../../src/hooks/useFormat';
import classes from './DayCell.module.css';
import {useOpenEditor} from './ShiftEditor';

interface Look {
  tone?: Tone;
  title?: string;
  detail?: string;
}

function useLook(cell: PlannedCell): Look {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const {plan, shift, timeOff, availability} = cell;
  const obstacle = obstacleToPlanning(cell);
  if (obstacle === 'calledOut') {
    const detail = shift?.replacedById ? t('day.covered') : undefined;
    return {tone: 'danger', title: t('day.calledOut'), detail};
  }
  if (plan) {
    return {
      tone: obstacle === 'worked' ? 'neutral' : KIND_TONES[plan.kind],
      title: t(cell.covering ? 'builder.covering' : `kinds.${plan.kind}`),
      detail: `${format.clock(plan.start)} · ${format.duration(cell.minutes)}`,
    };
  }
  const opened = shift?.status === 'unassigned' ? t('builder.opened') : undefined;
  if (obstacle === 'onLeave') return {tone: 'neutral', title: t('flags.onLeave'), detail: opened};
  if (cell.draft && !cell.draft.plan) return {title: t('builder.removed')};
  if (timeOff) return {detail: t('flags.askedOff')};
  return {detail: availability === 'available' ? opened : t(`availability.states.${availability}`)};
}

const DayCell = ({name, cell}: {name: string; cell: PlannedCell}): ReactNode => {
  const {t} = useTranslation('schedule');
  const {can} = useCompany();
  const format = useFormat();
  const openEditor = useOpenEditor();
  const {tone, title, detail} = useLook(cell);
  const flag = cell.flag && t(`flags.${cell.flag}`);
  const spoken = [title ?? t('noShift'), detail, cell.draft && t('builder.unpublished'), flag];
  return (
    <button
      type="button"
      className={classes.cell}
      style={tone && {color: `var(--${tone})`, background: `var(--${tintOf(tone)})`}}
      data-draft={cell.draft && true}
      aria-label={`${name}, ${format.day(cell.date)}: ${spoken.filter(Boolean).join(', ')}`}
      disabled={!can('writeAll', 'schedule')}
      onClick={() => openEditor(cell)}>
      {title && (
        <span className={classes.title}>
          {title}
          {cell.draft && <IoPencil size={11} aria-hidden />}
        </span>
      )}
      {detail}
      {flag && (
        <span className={classes.flag}>
          <IoWarning aria-hidden /> {flag}
        </span>
      )}
      {!title && !detail && !flag && <IoAdd className={classes.add} size={18} aria-hidden />}
    </button>
  );
};

export default DayCell;
