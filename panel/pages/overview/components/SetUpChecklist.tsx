import {Anchor, Button, Divider, Group, Progress, Text, ThemeIcon} from '@mantine/core';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCheckmark} from 'react-icons/io5';
import {Link} from 'react-router';
import {Card, Status} from '../../../components';
import type {SetUpStep} from '../hooks/useSetUp';

const SetUpChecklist = ({steps}: {steps: SetUpStep[]}): ReactNode => {
  const {t} = useTranslation(['company', 'common']);
  const next = steps.find(step => !step.done);
  const done = steps.filter(step => step.done).length;
  const progress = t('setUp.progress', {done, total: steps.length});
  if (!next) return null;
  return (
    <Card title={t('setUp.title')} aside={<Status tone="accent" label={progress} />}>
      <Progress value={(100 * done) / steps.length} color="success" aria-label={progress} />
      {steps.map((step, index) => (
        <Fragment key={step.name}>
          <Group>
            <ThemeIcon
              size={36}
              radius="50%"
              color={step.done ? 'success' : 'accent'}
              variant={step === next ? 'filled' : 'light'}
              fw={700}
              aria-hidden>
              {step.done ? <IoCheckmark size={20} /> : index + 1}
            </ThemeIcon>
            <div style={{flex: '1 1 180px'}}>
              <Text fw={700}>{t(`setUp.${step.name}.title`)}</Text>
              <Text size="sm" c="dimmed">
                {t(`setUp.${step.name}.detail`)}
              </Text>
            </div>
            {step.done ? (
              <Status tone="success" label={t('common:done')} />
            ) : (
              <Button
                component={Link}
                to={step.path}
                miw={170}
                w={{base: '100%', xs: 'auto'}}
                variant={step === next ? 'filled' : 'default'}>
                {t(`setUp.${step.name}.action`)}
              </Button>
            )}
          </Group>
          <Divider />
        </Fragment>
      ))}
      <Text size="sm" c="dimmed">
        {t('setUp.poster')}{' '}
        <Anchor component={Link} to="/poster" inherit underline="always">
          {t('setUp.printPoster')}
        </Anchor>
      </Text>
    </Card>
  );
};

export default SetUpChecklist;
