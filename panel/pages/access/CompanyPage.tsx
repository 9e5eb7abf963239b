import {Box, Fieldset, NativeSelect, NumberInput, SimpleGrid, Stack} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {saveCompany} from '../../../domain/access/callables';
import {companySchema, detailsOf, type CompanyDetails} from '../../../domain/access/company';
import {clockTimeAt} from '../../../domain/core/time';
import {useCompany} from '../../../src/context/CompanyContext';
import {useFeedback} from '../../../src/context/FeedbackContext';
import {useCall} from '../../../src/hooks/data/useCall';
import {useFormat} from '../../../src/hooks/useFormat';
import {useNow} from '../../../src/hooks/useNow';
import {useSchemaForm} from '../../../src/hooks/useSchemaForm';
import {formatPhone} from '../../../src/i18n/format';
import {Card, Form, FormText, FormValue, Page} from '../../components';
import {useUnsaved} from '../../hooks/useDiscardGuard';
import {useFollowSaved} from '../../hooks/useFollowSaved';

const WEEKDAYS = ['0', '1', '2', '3', '4', '5', '6'] as const;
const US_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
];

const zoneOptions = (current: string): {value: string; label: string}[] =>
  [...new Set([...US_ZONES, current, ...Intl.supportedValuesOf('timeZone')])].map(value => ({
    value,
    label: value.replaceAll('_', ' ').split('/').reverse().join(', '),
  }));

const asShown = (details: CompanyDetails): CompanyDetails => ({
  ...details,
  dispatchPhone: formatPhone(details.dispatchPhone),
});

const CompanyPage = (): ReactNode => {
  const {t} = useTranslation(['company', 'common']);
  const {org, can} = useCompany();
  const {confirm, toast} = useFeedback();
  const call = useCall();
  const format = useFormat();
  const now = useNow();
  const saved = asShown(detailsOf(org));
  const form = useSchemaForm(companySchema, saved);
  const {control} = form;
  useUnsaved(form.formState.isDirty);
  useFollowSaved(form, saved);
  const editable = can('writeAll', 'company');
  const worded = (name: keyof CompanyDetails): {label: string; description: string} => ({
    label: t(`details.${name}`),
    description: t(`hints.${name}`, {time: format.clock(clockTimeAt(now, form.watch('timezone')))}),
  });

  async function save(details: CompanyDetails): Promise<void> {
    const movesDays = details.timezone !== org.timezone || details.weekStart !== org.weekStart;
    const question = {
      title: t('calendar.question'),
      message: t('calendar.warning'),
      confirmLabel: t('calendar.confirm'),
    };
    if (movesDays && !(await confirm(question))) return;
    await call(saveCompany, details);
    form.reset(asShown(details));
    toast(t('common:saved'));
  }

  const fields = (
    <Fieldset variant="unstyled" m={0} miw={0} disabled={!editable}>
      <Stack>
        <Card title={t('stationCard')}>
          <FormText control={control} name="name" {...worded('name')} />
          <FormText
            control={control}
            name="dispatchPhone"
            type="tel"
            {...worded('dispatchPhone')}
          />
          <FormText control={control} name="coordinates" {...worded('coordinates')} />
        </Card>
        <Card title={t('calendar.title')}>
          <SimpleGrid cols={{base: 1, md: 2}}>
            <FormValue control={control} name="timezone">
              {bound => (
                <NativeSelect {...bound} {...worded('timezone')} data={zoneOptions(org.timezone)} />
              )}
            </FormValue>
            <FormValue control={control} name="weekStart">
              {({onChange, ...bound}) => (
                <NativeSelect
                  {...bound}
                  {...worded('weekStart')}
                  data={WEEKDAYS.map(value => ({value, label: t(`weekdays.${value}`)}))}
                  onChange={({target}) => onChange(Number(target.value))}
                />
              )}
            </FormValue>
          </SimpleGrid>
          <FormValue control={control} name="standUpLeadMinutes">
            {bound => (
              <NumberInput
                {...bound}
                {...worded('standUpLeadMinutes')}
                allowDecimal={false}
                allowNegative={false}
                hideControls
                styles={{wrapper: {maxWidth: 120}}}
              />
            )}
          </FormValue>
        </Card>
      </Stack>
    </Fieldset>
  );
  return (
    <Page title={t('titles.company')} summary={t('companySummary')}>
      <Box maw={760}>
        {editable ? (
          <Form form={form} onSubmit={save}>
            {fields}
          </Form>
        ) : (
          fields
        )}
      </Box>
    </Page>
  );
};

export default CompanyPage;
