import type {CoachingDraft} from '../../../domain/scores/callables';
import type {Area} from '../../Navigations/area';
import AwardBadgeScreen from './AwardBadgeScreen';
import CoachingComposerScreen from './CoachingComposerScreen';
import CoachingScreen from './CoachingScreen';
import LatestTier from './components/LatestTier';
import NotesWaiting from './components/NotesWaiting';
import DriverScoresScreen from './DriverScoresScreen';
import ProgressScreen from './ProgressScreen';
import TeamStandingScreen from './TeamStandingScreen';

export interface ScoresRoutes {
  Progress: undefined;
  TeamStanding: undefined;
  DriverScores: {scoreId: string; name: string; weekStart: string; memberId?: string};
  Coaching: undefined;
  CoachingComposer: Partial<CoachingDraft> | undefined;
  AwardBadge: {memberId: string} | undefined;
}

export const scoresArea: Area = {
  screens: {
    Progress: ProgressScreen,
    TeamStanding: TeamStandingScreen,
    DriverScores: DriverScoresScreen,
    Coaching: CoachingScreen,
    CoachingComposer: CoachingComposerScreen,
    AwardBadge: AwardBadgeScreen,
  },
  destinations: [
    {
      screen: 'Progress',
      label: 'scores:titles.progress',
      icon: 'trending-up-outline',
      tone: 'success',
      group: 'mine',
      shortcut: true,
      shown: ({can}) => can('readOwn', 'scores') || can('readOwn', 'coaching'),
    },
    {
      screen: 'TeamStanding',
      label: 'scores:titles.standing',
      icon: 'podium-outline',
      tone: 'accent',
      group: 'team',
      shown: ({can}) => can('readAll', 'scores'),
    },
    {
      screen: 'Coaching',
      label: 'scores:titles.coaching',
      icon: 'school-outline',
      tone: 'success',
      group: 'team',
      shown: ({can}) => can('readAll', 'coaching'),
    },
  ],
  slots: {todayWaiting: NotesWaiting, workStat: LatestTier},
};
