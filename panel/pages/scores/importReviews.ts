import {IoFlagOutline, IoHelpCircleOutline, IoPodiumOutline} from 'react-icons/io5';
import type {Need} from '../../../domain/access/permissions';
import {defineReview, UNRECOGNIZED} from '../imports/importReview';
import MappedReview from './reviews/MappedReview';
import ScorecardReview from './reviews/ScorecardReview';
import TargetsReview from './reviews/TargetsReview';

const needs: Need = ['writeAll', 'scores'];

export const scoreReviews = {
  scorecard: defineReview({
    title: 'scores:titles.scorecard',
    Icon: IoPodiumOutline,
    needs,
    Review: ScorecardReview,
  }),
  targets: defineReview({
    title: 'scores:titles.targets',
    Icon: IoFlagOutline,
    needs,
    Review: TargetsReview,
  }),
  [UNRECOGNIZED]: defineReview({
    title: 'scores:titles.otherFile',
    Icon: IoHelpCircleOutline,
    needs,
    Review: MappedReview,
  }),
};
