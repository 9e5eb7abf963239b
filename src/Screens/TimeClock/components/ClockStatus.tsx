import type {ReactNode} from 'react';
import {Group, Row} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useNavigate} from '../../../Navigations/useNavigate';
import {useClockText} from '../hooks/useClockText';

const ClockStatus = (): ReactNode => {
  const navigate = useNavigate();
  const {detail, ...look} = useClockText();
  return (
    useCompany().can('writeOwn', 'timeClock') && (
      <Group>
        <Row {...look} subtitle={detail} onPress={() => navigate.to('TimeClock')} />
      </Group>
    )
  );
};

export default ClockStatus;
