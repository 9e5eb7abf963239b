import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {reviewException} from '../../../../domain/timeclock/callables';
import type {Exception} from '../../../../domain/timeclock/exceptions';
import {stintsOf} from '../../../../domain/timeclock/hours';
import {Banner} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useCall} from '../../../hooks/data/useCall';
import type {Hours} from '../../../hooks/timeclock/useHours';
import {useAction} from '../../../hooks/useAction';
import ForgotSheet from './ForgotSheet';

interface Props {
  exception: Exception;
  hours: Hours;
}

/** A driver can answer a missing clock-out here, and a manager accept that answer. */
const ExceptionBanner = ({exception: {kind, entry}, hours}: Props): ReactNode => {
  const {t} = useTranslation('timeclock');
  const {me, can} = useCompany();
  const call = useCall();
  const [stating, setStating] = useState(false);
  const card = hours.cards.find(({entries}) => entries.includes(entry));
  const stint = stintsOf(hours.entries).find(each => each.in === entry);
  const accept = useAction((timecardId: string) =>
    call(reviewException, {timecardId, entryId: entry.id, kind: 'requested', reason: ''}),
  );

  function action(): {label: string; onPress(): void} | undefined {
    if (kind === 'missingOut' && card?.memberId === me.id && can('writeOwn', 'timeClock')) {
      return {label: t('actions.forgotOut'), onPress: () => setStating(true)};
    }
    if (kind === 'requested' && card && can('writeAll', 'timecards')) {
      return {label: t('review.acceptTime'), onPress: () => accept.run(card.id)};
    }
    return undefined;
  }

  return (
    <>
      <Banner
        tone="caution"
        message={t(`exceptions.${kind}`)}
        detail={t(`explanations.${kind}`)}
        action={action()}
      />
      {stating && stint && (
        <ForgotSheet stint={stint} entries={hours.entries} onClose={() => setStating(false)} />
      )}
    </>
  );
};

export default ExceptionBanner;
