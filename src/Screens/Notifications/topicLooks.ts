import type {Topic} from '../../../domain/notifications/records';
import type {IconName} from '../../Components';
import type {Tone} from '../../constant/colors';

export const TOPIC_LOOKS: Record<Topic, {icon: IconName; tone: Tone}> = {
  schedule: {icon: 'calendar-outline', tone: 'accent'},
  dispatch: {icon: 'navigate-outline', tone: 'accent'},
  chat: {icon: 'chatbubbles-outline', tone: 'accent'},
  announcements: {icon: 'megaphone-outline', tone: 'caution'},
  documents: {icon: 'document-text-outline', tone: 'neutral'},
  incidents: {icon: 'warning-outline', tone: 'danger'},
  scores: {icon: 'trending-up-outline', tone: 'success'},
  timeclock: {icon: 'time-outline', tone: 'neutral'},
  fleet: {icon: 'bus-outline', tone: 'caution'},
  weather: {icon: 'thunderstorm-outline', tone: 'caution'},
};
