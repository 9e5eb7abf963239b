import {Checkbox, NativeSelect, SimpleGrid, TagsInput, TextInput} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {addPerson, savePerson} from '../../../../domain/access/callables';
import {mayManage, personSchema, type PersonDetails} from '../../../../domain/access/people';
import {needsSecondFactor, ROLES} from '../../../../domain/access/permissions';
import {phones} from '../../../../domain/access/records';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useFeedback} from '../../../../src/context/FeedbackContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useRecord} from '../../../../src/hooks/data/useRecord';
import {useSchemaForm} from '../../../../src/hooks/useSchemaForm';
import {formatPhone} from '../../../../src/i18n/format';
import {Dialog, FormDialog, FormText, FormValue, NotReady} from '../../../components';
import {useSaved} from '../../../hooks/useSaved';
import type {Account} from '../hooks/useAccounts';
import {useInvite} from '../hooks/useInvite';

const NOBODY: PersonDetails = {
  displayName: '',
  email: '',
  role: 'driver',
  phone: null,
  transporterId: null,
  payrollId: null,
  qualifications: [],
};

interface Props {
  /** Missing when someone is being added. */
  person?: Account;
  knownQualifications: string[];
  onClose(): void;
}

const PersonForm = ({
  person,
  phone,
  knownQualifications,
  onClose,
}: Props & {phone: string | null}): ReactNode => {
  const {t} = useTranslation(['company', 'common']);
  const {me} = useCompany();
  const {confirm, toast} = useFeedback();
  const call = useCall();
  const invite = useInvite();
  const [invites, setInvites] = useState(true);
  const [seenPhone] = useState(phone);
  const form = useSchemaForm(personSchema, {...(person ?? NOBODY), phone: formatPhone(phone)});
  const {control} = form;
  const saved = useSaved(onClose);

  async function add(details: PersonDetails): Promise<void> {
    const {memberId} = await call(addPerson, details);
    toast(t('person.added', {name: details.displayName}));
    onClose();
    if (invites) await invite.run([memberId]);
  }

  async function save({id, role}: Account, details: PersonDetails): Promise<void> {
    const question = {
      title: t('person.roleQuestion', {
        name: details.displayName,
        role: t(`common:roles.${details.role}`),
      }),
      message: t(`person.roles.${details.role}`),
      confirmLabel: t('person.changeRole'),
    };
    if (details.role !== role && !(await confirm(question))) return;
    const samePhone = details.phone === seenPhone;
    await call(savePerson, {
      ...details,
      memberId: id,
      phone: samePhone ? undefined : details.phone,
    });
    saved();
  }

  return (
    <FormDialog
      drawer
      title={person?.displayName ?? t('people.add')}
      form={form}
      submitLabel={t(person ? 'common:save' : 'common:add')}
      onSubmit={details => (person ? save(person, details) : add(details))}
      onClose={onClose}>
      <FormText data-autofocus control={control} name="displayName" label={t('person.name')} />
      {person ? (
        <TextInput
          readOnly
          variant="filled"
          label={t('person.email')}
          description={t('person.emailFixed')}
          value={person.email}
        />
      ) : (
        <FormText
          control={control}
          name="email"
          type="email"
          autoComplete="off"
          label={t('person.email')}
          description={t('person.emailHint')}
        />
      )}
      <FormValue control={control} name="role">
        {bound => (
          <NativeSelect
            {...bound}
            label={t('person.role')}
            description={`${t(`person.roles.${bound.value}`)} ${needsSecondFactor(bound.value) ? t('person.needsFactor') : ''}`}
            data={ROLES.filter(role => mayManage(me.role, role)).map(value => ({
              value,
              label: t(`common:roles.${value}`),
            }))}
          />
        )}
      </FormValue>
      <FormText
        control={control}
        name="phone"
        type="tel"
        label={t('person.phone')}
        description={person?.phoneHidden ? t('person.phoneHidden') : undefined}
        disabled={person?.phoneHidden}
      />
      <SimpleGrid cols={{base: 1, xs: 2}}>
        <FormText control={control} name="transporterId" label={t('person.transporterId')} />
        <FormText control={control} name="payrollId" label={t('person.payrollId')} />
      </SimpleGrid>
      <FormValue control={control} name="qualifications">
        {bound => (
          <TagsInput
            {...bound}
            label={t('person.qualifications')}
            description={t('person.qualificationsHint')}
            data={knownQualifications}
            maxLength={100}
          />
        )}
      </FormValue>
      {!person && (
        <Checkbox
          label={t('person.inviteNow')}
          checked={invites}
          onChange={({target}) => setInvites(target.checked)}
        />
      )}
    </FormDialog>
  );
};

const PersonDrawer = (props: Props): ReactNode => {
  const {person, onClose} = props;
  const phone = useRecord(phones, person?.phoneHidden ? null : person?.id);
  return phone.data === undefined ? (
    <Dialog drawer title={person?.displayName} onClose={onClose}>
      <NotReady {...phone} />
    </Dialog>
  ) : (
    <PersonForm {...props} phone={phone.data?.number ?? null} />
  );
};

export default PersonDrawer;
