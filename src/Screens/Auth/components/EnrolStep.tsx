import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {Refusal} from '../../../../domain/core/refusal';
import {Banner, Button, Card, Divider, Skeleton, Stack, Text} from '../../../Components';
import {radius} from '../../../constant/measures';
import {useDevice} from '../../../context/DeviceContext';
import {useServices} from '../../../context/ServicesContext';
import {useSecret} from '../../../hooks/account/useSecret';
import {useShowError} from '../../../hooks/useAction';
import {useColors} from '../../../hooks/useColors';
import {
  inFours,
  pinEnrolledFactor,
  startEnrolment,
  type Enrolment,
} from '../../../services/account/enrolment';
import BadgeCard from './BadgeCard';
import CodeForm from './CodeForm';
import CopyButton from './CopyButton';

const Steps = ({setupKey, link, finish}: Enrolment): ReactNode => {
  const {t} = useTranslation('access');
  const {paper, ink} = useColors();
  const {links} = useDevice();
  const showError = useShowError();
  return (
    <>
      <Text variant="strong">{t('enrol.first')}</Text>
      <Stack row wrap justify="center" align="stretch" gap={10}>
        <View role="img" aria-label={t('enrol.qr')} style={[styles.qr, {backgroundColor: paper}]}>
          <QRCode value={link} size={124} color={ink} backgroundColor={paper} ecl="L" />
        </View>
        <Card tint="accent" style={styles.key}>
          <Text variant="overline">{t('enrol.setupKey')}</Text>
          <Text variant="label" selectable style={styles.spaced}>
            {inFours(setupKey)}
          </Text>
          <CopyButton label={t('enrol.copyKey')} text={setupKey} />
        </Card>
      </Stack>
      <Button
        look="tinted"
        compact
        icon="open-outline"
        label={t('enrol.open')}
        onPress={() =>
          links.open(link).catch(() => showError(new Refusal('access:errors.noAuthenticator')))
        }
      />
      <Divider />
      <Text variant="strong">{t('enrol.second')}</Text>
      <CodeForm onCode={finish} />
    </>
  );
};

const EnrolStep = (): ReactNode => {
  const {t} = useTranslation('access');
  const services = useServices();
  const {value: enrolment, failure} = useSecret(() => startEnrolment(services));
  return (
    <BadgeCard icon="shield-half" title={t('enrol.title')} message={t('enrol.why')}>
      {failure && <Banner tone="caution" {...failure} />}
      {enrolment === undefined && !failure && <Skeleton />}
      {enrolment === null && (
        <Button label={t('enrol.finish')} onPress={() => pinEnrolledFactor(services)} />
      )}
      {enrolment && <Steps {...enrolment} />}
    </BadgeCard>
  );
};

const styles = StyleSheet.create({
  qr: {padding: 12, justifyContent: 'center', borderRadius: radius.card},
  key: {flexGrow: 1, flexBasis: 150, gap: 6, padding: 12, justifyContent: 'space-between'},
  spaced: {letterSpacing: 0.5},
});

export default EnrolStep;
