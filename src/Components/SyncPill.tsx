import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../constant/colors';
import type {SyncState} from '../services/outbox/item';
import type {IconName} from './Icon';
import Pill from './Pill';

export const SYNC_LOOKS: Record<SyncState, {icon: IconName; tone: Tone}> = {
  queued: {icon: 'time-outline', tone: 'caution'},
  uploading: {icon: 'cloud-upload-outline', tone: 'accent'},
  synced: {icon: 'cloud-done-outline', tone: 'success'},
  failed: {icon: 'alert-circle-outline', tone: 'danger'},
};

/** How far something saved on this phone has come on its way to the server. */
const SyncPill = ({state}: {state: SyncState}): ReactNode => {
  const {t} = useTranslation();
  return <Pill {...SYNC_LOOKS[state]} label={t(`syncStates.${state}`)} />;
};

export default SyncPill;
