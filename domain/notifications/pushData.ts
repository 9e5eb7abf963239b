import type {Target} from './records';

const PARAM = 'param.';

/** Whom a push is for, and where a tap on it leads. */
export interface PushAddress {
  orgId: string;
  memberId: string;
  target: Target;
}

/** Push services carry only a flat map of strings. */
export const toPushData = ({orgId, memberId, target}: PushAddress): Record<string, string> => ({
  orgId,
  memberId,
  screen: target.screen,
  ...Object.fromEntries(
    Object.entries(target.params ?? {}).map(([name, value]) => [PARAM + name, value]),
  ),
});

export function fromPushData(data: Record<string, string>): PushAddress | null {
  const {orgId, memberId, screen} = data;
  if (!orgId || !memberId || !screen) return null;
  const params = Object.entries(data)
    .filter(([key]) => key.startsWith(PARAM))
    .map(([key, value]) => [key.slice(PARAM.length), value]);
  const target = params.length > 0 ? {screen, params: Object.fromEntries(params)} : {screen};
  return {orgId, memberId, target};
}
