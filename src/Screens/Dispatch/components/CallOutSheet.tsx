import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Sheet} from '../../../Components';
import type {Day} from '../../../hooks/dispatch/useDay';
import {useCallOutForm} from '../hooks/useCallOutForm';
import CallOutForm from './CallOutForm';
import Candidates from './Candidates';

interface Props {
  day: Day;
  memberId: string;
  onClose(): void;
}

/** Follows the live shift from call-out to cover, so it also shows what another dispatcher has done. */
const CallOutSheet = ({day, memberId, onClose}: Props): ReactNode => {
  const {t} = useTranslation('dispatch');
  const shift = day.shifts.find(each => each.memberId === memberId);
  const name = day.nameOf(memberId);
  const {form, close} = useCallOutForm(memberId, [day.date], onClose);
  const logging = shift?.status === 'scheduled';

  function step(): ReactNode {
    if (logging) return <CallOutForm form={form} dates={[day.date]} />;
    if (shift?.status === 'called_out')
      return <Candidates day={day} shift={shift} onCovered={onClose} />;
    return shift?.replacedById ? (
      <Banner tone="success" message={t('cover.taken', {name: day.nameOf(shift.replacedById)})} />
    ) : (
      <Banner tone="neutral" message={t('cover.noLongerOpen')} />
    );
  }
  return (
    <Sheet
      title={t(logging ? 'callOut.of' : 'cover.title', {name})}
      holdsInput={logging}
      onClose={logging ? close : onClose}>
      {step()}
    </Sheet>
  );
};

export default CallOutSheet;
