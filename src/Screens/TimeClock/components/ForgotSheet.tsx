import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Refusal} from '../../../../domain/core/refusal';
import type {Stint} from '../../../../domain/timeclock/hours';
import {leavingBoundsOf, leavingInstantOf} from '../../../../domain/timeclock/leavingTime';
import type {Entry} from '../../../../domain/timeclock/timecards';
import {Button, DateField, Sheet, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFeedback} from '../../../context/FeedbackContext';
import {useLeavingSuggestion} from '../../../hooks/timeclock/useLeavingSuggestion';
import {usePunch} from '../../../hooks/timeclock/usePunch';
import {useAction} from '../../../hooks/useAction';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';

interface Props {
  stint: Stint;
  entries: readonly Entry[];
  onClose(): void;
}

const ForgotSheet = ({stint, entries, onClose}: Props): ReactNode => {
  const {t} = useTranslation('timeclock');
  const {org} = useCompany();
  const {toast} = useFeedback();
  const format = useFormat();
  const punch = usePunch();
  const bounds = leavingBoundsOf(stint, entries, useNow());
  const suggestion = useLeavingSuggestion(bounds);
  const [picked, setPicked] = useState<string>();
  const time = picked ?? suggestion?.time;

  const send = useAction(
    async () => {
      const at = time && leavingInstantOf(time, bounds, org.timezone);
      if (!at) {
        const between = {from: format.moment(bounds.after), to: format.moment(bounds.until)};
        throw new Refusal('timeclock:errors.leavingTime', between);
      }
      await punch({type: 'forgotOut', at});
      onClose();
      toast(t('forgot.sent'));
    },
    {inline: true},
  );

  return (
    <Sheet title={t('forgot.title')} holdsInput onClose={onClose}>
      <Text color="secondary">{t('forgot.explanation', {moment: format.moment(stint.in.at)})}</Text>
      <DateField
        mode="time"
        label={t('forgot.time')}
        value={time}
        hint={suggestion && !picked ? t(`forgot.basis.${suggestion.basis}`) : undefined}
        error={send.error}
        onChange={setPicked}
      />
      <Button label={t('forgot.send')} busy={send.busy} onPress={send.run} />
    </Sheet>
  );
};

export default ForgotSheet;
