import {Alert, Button, Stack, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {WeatherAlert} from '../../../../domain/weather/alerts';
import {useAlertText} from '../../../../src/hooks/weather/useAlertText';

interface Props {
  alert: WeatherAlert;
  /** Left out for someone who may only read. */
  onWithdraw?(id: string): void;
}

const AlertNotice = ({alert, onWithdraw}: Props): ReactNode => {
  const {t} = useTranslation('weather');
  const {title, lines, tone} = useAlertText()(alert);
  const problem = alert.outlook?.problem;
  return (
    <Alert color={tone} title={title} style={{whiteSpace: 'pre-line'}}>
      <Stack gap="xs" align="flex-start">
        <Text size="sm">{lines.join('\n')}</Text>
        {problem && (
          <Text size="sm" fw={600}>
            {t(`problems.${problem}`)}
          </Text>
        )}
        {onWithdraw && !alert.outlook && (
          <Button variant="default" size="xs" onClick={() => onWithdraw(alert.id)}>
            {t('safety.withdraw')}
          </Button>
        )}
      </Stack>
    </Alert>
  );
};

export default AlertNotice;
