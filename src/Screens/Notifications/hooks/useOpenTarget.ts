import {use} from 'react';
import type {Target} from '../../../../domain/notifications/records';
import {AreasContext} from '../../../Navigations/area';
import {useNavigate} from '../../../Navigations/useNavigate';

/** Opens a notice's screen. The server may name one that this version lacks: that opens the inbox. */
export function useOpenTarget(): (target: Target) => void {
  const areas = use(AreasContext);
  const {to} = useNavigate();
  const toNamed = to as (screen: string, params?: object) => void;
  return ({screen, params}) =>
    areas.some(area => Object.hasOwn(area.screens ?? {}, screen))
      ? toNamed(screen, params)
      : to('Inbox');
}
