import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {hideMyPhone} from '../../../../domain/access/callables';
import {members} from '../../../../domain/access/records';
import {SwitchRow} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useCall} from '../../../hooks/data/useCall';
import {useRecord} from '../../../hooks/data/useRecord';
import {useAction} from '../../../hooks/useAction';

const HidePhoneRow = (): ReactNode => {
  const {t} = useTranslation('settings');
  const {me, org} = useCompany();
  const call = useCall();
  const {data: member} = useRecord(members, me.id);
  const [wanted, setWanted] = useState(false);
  const save = useAction(async (hidden: boolean) => {
    setWanted(hidden);
    await call(hideMyPhone, {hidden});
  });
  return (
    <SwitchRow
      icon="eye-off-outline"
      title={t('hidePhone.title')}
      subtitle={t('hidePhone.detail', {company: org.name})}
      value={save.busy ? wanted : (member?.phoneHidden ?? false)}
      disabled={!member}
      onChange={save.run}
    />
  );
};

export default HidePhoneRow;
