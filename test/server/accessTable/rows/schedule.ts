import {availability} from '../../../../domain/schedule/availability';
import {shifts} from '../../../../domain/schedule/shifts';
import {timeOffRequests} from '../../../../domain/schedule/timeOff';
import {aboutDriver, SELF_AND_STAFF, type AccessRows} from '../table';

export const scheduleRows: AccessRows = {
  collections: [shifts, timeOffRequests, availability].map(collection => ({
    collection,
    example: aboutDriver,
    readers: SELF_AND_STAFF,
  })),
};
