import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isAsked} from '../../../domain/incidents/records';
import {
  Acknowledge,
  Banner,
  Card,
  Denied,
  Divider,
  Facts,
  Loaded,
  Screen,
  Section,
  Text,
} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useFormat} from '../../hooks/useFormat';
import type {ScreenProps} from '../../Navigations/area';
import Acknowledgements from './components/Acknowledgements';
import CaseHeading from './components/CaseHeading';
import FollowUp from './components/FollowUp';
import PhotoGrid from './components/PhotoGrid';
import {useCase} from './hooks/useCases';
import type {ShownCase} from './hooks/useUnsentCases';

const Details = ({found}: {found: ShownCase}): ReactNode => {
  const {t} = useTranslation(['incidents', 'documents']);
  const format = useFormat();
  const {syncState, photoIds} = found;
  const facts = [
    {label: t('fields.driver'), value: found.driverName ?? t('unknownDriver')},
    {label: t('fields.vehicle'), value: found.vehicleLabel ?? t('report.noVehicle')},
    {label: t('fields.reporter'), value: found.reporterName},
    {label: t('fields.reportedAt'), value: format.moment(found.reportedAt)},
  ];
  return (
    <>
      {(syncState === 'queued' || syncState === 'failed') && (
        <Banner
          tone={syncState === 'failed' ? 'danger' : 'accent'}
          message={t(`documents:receipt.${syncState}`)}
        />
      )}
      <Card>
        <CaseHeading found={found} />
        <Text variant="message" selectable>
          {found.description}
        </Text>
        <Divider />
        <Facts facts={facts} />
      </Card>
      {photoIds.length > 0 && (
        <Section title={t('fields.photos')}>
          <PhotoGrid ids={photoIds} />
        </Section>
      )}
      {!syncState && (
        <>
          <Acknowledgements found={found} />
          <FollowUp found={found} />
        </>
      )}
    </>
  );
};

const IncidentScreen = ({route}: ScreenProps<'Incident'>): ReactNode => {
  const {incidentId} = route.params;
  const {t} = useTranslation('incidents');
  const {me} = useCompany();
  const source = useCase(incidentId);
  return (
    <Screen
      muted
      title={t('detail')}
      footer={
        source.data &&
        isAsked(source.data, me.id) && <Acknowledge subject={{type: 'incident', id: incidentId}} />
      }>
      <Loaded source={source}>{found => (found ? <Details found={found} /> : <Denied />)}</Loaded>
    </Screen>
  );
};

export default IncidentScreen;
