import {
  IoBusOutline,
  IoCalendarOutline,
  IoFlagOutline,
  IoHelpCircleOutline,
  IoMapOutline,
  IoPeopleOutline,
  IoPodiumOutline,
} from 'react-icons/io5';
import {defineReview, UNRECOGNIZED, type ImportReview} from '../importReview';
import MappedReview from './MappedReview';
import RosterReview from './RosterReview';
import RoutesReview from './RoutesReview';
import ScheduleReview from './ScheduleReview';
import ScorecardReview from './ScorecardReview';
import TargetsReview from './TargetsReview';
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
  scorecard: defineReview({
    title: 'scores:titles.scorecard',
    Icon: IoPodiumOutline,
    needs: ['writeAll', 'scores'],
    Review: ScorecardReview,
  }),
  targets: defineReview({
    title: 'scores:titles.targets',
    Icon: IoFlagOutline,
    needs: ['writeAll', 'scores'],
    Review: TargetsReview,
  }),
  [UNRECOGNIZED]: defineReview({
    title: 'scores:titles.otherFile',
    Icon: IoHelpCircleOutline,
    needs: ['writeAll', 'scores'],
    Review: MappedReview,
  }),
};
