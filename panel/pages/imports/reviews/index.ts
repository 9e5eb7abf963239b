import {IoBusOutline, IoCalendarOutline, IoMapOutline, IoPeopleOutline} from 'react-icons/io5';
import {scoreReviews} from '../../scores/importReviews';
import {defineReview, type ImportReview} from '../importReview';
import RosterReview from './RosterReview';
import RoutesReview from './RoutesReview';
import ScheduleReview from './ScheduleReview';
import VehiclesReview from './VehiclesReview';

/** By file kind. */
export const reviews: Record<string, ImportReview> = {
  roster: defineReview({
    title: 'imports:titles.roster',
    Icon: IoPeopleOutline,
    needs: ['writeAll', 'members'],
    Review: RosterReview,
  }),
  vehicles: defineReview({
    title: 'imports:titles.vehicles',
    Icon: IoBusOutline,
    needs: ['writeAll', 'fleet'],
    Review: VehiclesReview,
  }),
  schedule: defineReview({
    title: 'imports:titles.schedule',
    Icon: IoCalendarOutline,
    needs: ['writeAll', 'schedule'],
    Review: ScheduleReview,
  }),
  routes: defineReview({
    title: 'imports:titles.routes',
    Icon: IoMapOutline,
    needs: ['writeAll', 'dispatch'],
    Review: RoutesReview,
  }),
  ...scoreReviews,
};
