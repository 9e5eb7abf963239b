import {NavigationContainerRefContext} from '@react-navigation/native';
import {use, useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';
import {memberIdOf} from '../../../../domain/access/records';
import {fromPushData, type PushAddress} from '../../../../domain/notifications/pushData';
import {useCompany} from '../../../context/CompanyContext';
import {useDevice} from '../../../context/DeviceContext';
import {useFeedback} from '../../../context/FeedbackContext';
import type {PushMessage} from '../../../device/ports/pushGateway';
import {useObserved} from '../../../hooks/useObserved';
import {prefer} from '../../../redux/preferencesSlice';
import {useOpenTarget} from './useOpenTarget';
import {usePush} from './usePush';

/** Shows a push that arrives while the app is open, and follows a tapped one to its company and screen. */
export function useIncomingPushes(): void {
  const {push: gateway} = useDevice();
  const {account, org} = useCompany();
  const {toast} = useFeedback();
  const {tapped} = usePush();
  const navigation = use(NavigationContainerRefContext);
  const dispatch = useDispatch();
  const openTarget = useEffectEvent(useOpenTarget());

  // The tray can still hold the pushes of whoever had the phone before.
  function ownAddress({data}: PushMessage): PushAddress | null {
    const address = fromPushData(data);
    const isOwn = account.memberships.some(
      ({orgId}) => memberIdOf(orgId, account.id) === address?.memberId,
    );
    return isOwn ? address : null;
  }

  function isInView({orgId, target}: PushAddress): boolean {
    const shown = navigation?.getCurrentRoute();
    const params: Record<string, unknown> = {...shown?.params};
    return (
      orgId === org.id &&
      shown?.name === target.screen &&
      Object.entries(target.params ?? {}).every(([name, value]) => params[name] === value)
    );
  }

  const onMessage = useEffectEvent((message: PushMessage) => {
    const address = ownAddress(message);
    if (address && !isInView(address)) toast(message.title, 'accent');
  });
  const onOpen = useEffectEvent((message: PushMessage) => tapped.set(ownAddress(message)));
  useEffect(() => gateway?.onMessage(message => onMessage(message)), [gateway]);
  useEffect(() => gateway?.onOpen(message => onOpen(message)), [gateway]);

  const waiting = useObserved(tapped);
  useEffect(() => {
    if (!waiting) return;
    if (waiting.memberId !== memberIdOf(waiting.orgId, account.id)) return tapped.set(null);
    if (waiting.orgId !== org.id) return void dispatch(prefer({activeOrgId: waiting.orgId}));
    tapped.set(null);
    openTarget(waiting.target);
  }, [waiting, tapped, org.id, account.id, dispatch]);
}
