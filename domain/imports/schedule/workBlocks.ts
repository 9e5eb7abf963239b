import {addMinutes} from '../../core/time';
import type {Plan} from '../../schedule/drafts';
import {USUAL_SHIFT_MINUTES} from '../../schedule/shifts';
import {parseTime} from '../table/cells';

export interface WorkBlock extends Plan {
  serviceType: string | null;
}

const TIME = String.raw`\d{1,2}(?:(?:[:.]\d\d)? ?[ap]\.?m\b\.?|:\d\d)`;
const LENGTH = String.raw`(?<hours>\d+(?:[.,]\d+)?) ?h(?:ours?|rs?)?\b(?: ?(?<minutes>\d+) ?m[a-z]*)?`;
const BLOCK = new RegExp(
  String.raw`\b(?<start>${TIME})(?: ?(?:[-–]|to) ?(?<end>${TIME}))?(?:\W{1,4}${LENGTH})?`,
  'gi',
);
const DAY_OFF = /^(off|day off|time off|(un|not )?available|pto|vto|vacation|leave|0)\b/i;
const MINUTES_A_DAY = 24 * 60;

function kindOf(serviceType: string): Plan['kind'] {
  if (/stand.?by|on.?call|back.?up|^extra$/i.test(serviceType)) return 'standby';
  return /training|ride.?along|classroom/i.test(serviceType) ? 'training' : 'route';
}

/**
 * Reads a day's cell, such as "Standard Parcel 9:50am • 10 hrs", which may hold several blocks or
 * a day off. Null if it is neither.
 */
export function parseWorkBlocks(text: string): WorkBlock[] | null {
  if (DAY_OFF.test(text)) return [];
  const blocks: WorkBlock[] = [];
  let readTo = 0;
  for (const match of text.matchAll(BLOCK)) {
    const {start: from = '', end: to, hours, minutes = 0} = match.groups ?? {};
    const length = hours
      ? Math.round(Number(hours.replace(',', '.')) * 60) + Number(minutes)
      : USUAL_SHIFT_MINUTES;
    const start = parseTime(from);
    if (!start || length === 0 || length >= MINUTES_A_DAY) return null;
    const end = to ? parseTime(to) : addMinutes(start, length);
    if (!end || end === start) return null;
    const serviceType = text.slice(readTo, match.index).trim();
    blocks.push({start, end, kind: kindOf(serviceType), serviceType: serviceType || null});
    readTo = match.index + match[0].length;
  }
  return blocks.length > 0 ? blocks : null;
}
