import {useEffect, useEffectEvent} from 'react';
import {useDevice} from '../../../context/DeviceContext';
import {useServices} from '../../../context/ServicesContext';
import {useShowError} from '../../../hooks/useAction';
import {openMailLink} from '../../../services/account/mail';

export function useAppLinks(): void {
  const {links} = useDevice();
  const {session} = useServices();
  const showError = useShowError();
  const open = useEffectEvent((link: string) => openMailLink(session, link).catch(showError));
  useEffect(() => links.onReceive(link => open(link)), [links]);
}
