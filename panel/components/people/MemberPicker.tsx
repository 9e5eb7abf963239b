import type {SelectProps} from '@mantine/core';
import {useMemo, type ReactNode} from 'react';
import {useCompany} from '../../../src/context/CompanyContext';
import {useMembers} from '../../../src/hooks/data/useDirectory';
import Picker from '../controls/Picker';

/** Offers everyone, those who have left too. */
const MemberPicker = (props: SelectProps): ReactNode => {
  const {data: members} = useMembers(useCompany().can('readOwn', 'members'));
  const options = useMemo(
    () => members?.map(({id, displayName}) => ({value: id, label: displayName})),
    [members],
  );
  return <Picker {...props} data={options} />;
};

export default MemberPicker;
