import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Entry} from '../../../../domain/timeclock/timecards';
import {Button, Card, Icon, Stack, Text} from '../../../Components';
import {useFormat} from '../../../hooks/useFormat';
import {useHaptics} from '../../../hooks/useHaptics';
import {useSpoken} from '../../../hooks/useSpoken';

interface Props {
  entry: Entry;
  /** The verdict is the server's, and no longer only this phone's. */
  confirmed: boolean;
  onForgot: (() => void) | undefined;
}

const PunchResult = ({entry: {type, at, verdict}, confirmed, onForgot}: Props): ReactNode => {
  const {t} = useTranslation('timeclock');
  const format = useFormat();
  const vibrate = useHaptics();
  const stands = verdict === 'accepted' || verdict === 'duplicate';
  const tone = stands ? 'success' : 'danger';
  const outcome = stands
    ? t('result.recorded', {punch: t(`types.${type}`), time: format.time(at)})
    : t(`verdicts.${verdict}`);
  useSpoken(outcome);
  useEffect(() => void vibrate(stands ? 'success' : 'error'), [vibrate, stands]);

  return (
    <Card tint={tone}>
      <Stack row gap={12} role="alert">
        <Icon name={stands ? 'checkmark-circle' : 'close-circle'} size={40} color={tone} />
        <Stack grow gap={2}>
          <Text variant="section" color={tone}>
            {outcome}
          </Text>
          <Text variant="secondary" color="text">
            {stands ? t(confirmed ? 'result.sent' : 'result.saved') : t(`result.advice.${verdict}`)}
          </Text>
        </Stack>
      </Stack>
      {verdict === 'alreadyIn' && onForgot && (
        <Button look="danger" compact label={t('actions.forgotOut')} onPress={onForgot} />
      )}
    </Card>
  );
};

export default PunchResult;
