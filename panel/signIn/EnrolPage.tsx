import {Anchor, Button, Center, Divider, Group, Stack, Text} from '@mantine/core';
import {QRCodeSVG} from 'qrcode.react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../src/context/ServicesContext';
import {useSecret} from '../../src/hooks/account/useSecret';
import {inFours, pinEnrolledFactor, startEnrolment} from '../../src/services/account/enrolment';
import Awaited from './Awaited';
import CodeForm from './CodeForm';
import CopyText from './CopyText';
import Doorway from './Doorway';

const EnrolPage = (): ReactNode => {
  const {t} = useTranslation('access');
  const services = useServices();
  const {value: enrolment, failure} = useSecret(() => startEnrolment(services));
  return (
    <Doorway title={t('enrol.title')} summary={t('enrol.why')}>
      {enrolment === undefined && <Awaited failure={failure} />}
      {enrolment === null && (
        <Button size="md" onClick={() => pinEnrolledFactor(services)}>
          {t('enrol.finish')}
        </Button>
      )}
      {enrolment && (
        <>
          <Text fw={600} size="sm">
            {t('enrol.first')}
          </Text>
          <Group justify="center">
            <Center bg="var(--paper)" p="sm" bdrs="lg" bd="1px solid var(--divider)">
              <QRCodeSVG value={enrolment.link} size={140} title={t('enrol.qr')} />
            </Center>
            <Stack gap={6} flex="1 1 180px">
              <Text size="xs" fw={600} c="dimmed" tt="uppercase">
                {t('enrol.setupKey')}
              </Text>
              <Text ff="monospace" size="sm" fw={600}>
                {inFours(enrolment.setupKey)}
              </Text>
              <CopyText label={t('enrol.copyKey')} text={enrolment.setupKey} />
              <Anchor href={enrolment.link} size="sm" fw={600} ta="center">
                {t('enrol.open')}
              </Anchor>
            </Stack>
          </Group>
          <Divider />
          <Text fw={600} size="sm">
            {t('enrol.second')}
          </Text>
          <CodeForm onCode={enrolment.finish} />
        </>
      )}
    </Doorway>
  );
};

export default EnrolPage;
