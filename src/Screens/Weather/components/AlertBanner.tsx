import type {ComponentProps, ReactNode} from 'react';
import type {Outlook, WeatherAlert} from '../../../../domain/weather/alerts';
import {hazardsOf} from '../../../../domain/weather/outlook';
import {Banner, type IconName} from '../../../Components';
import {useAlertText} from '../../../hooks/weather/useAlertText';

const HAZARD_ICONS = {heat: 'thermometer', cold: 'snow', wind: 'flag', rain: 'rainy'} as const;

function iconOf({advisories, extremes, problem}: Outlook): IconName {
  const [hazard] = hazardsOf(extremes);
  if (advisories.length > 0) return 'warning';
  if (hazard) return HAZARD_ICONS[hazard];
  return problem ? 'cloud-offline' : 'partly-sunny';
}

interface Props extends Pick<ComponentProps<typeof Banner>, 'action'> {
  alert: WeatherAlert;
}

const AlertBanner = ({alert, action}: Props): ReactNode => {
  const {title, lines, tone} = useAlertText()(alert);
  return (
    <Banner
      tone={tone}
      icon={alert.outlook ? iconOf(alert.outlook) : 'megaphone'}
      message={title}
      detail={lines.join('\n')}
      action={action}
    />
  );
};

export default AlertBanner;
