import {scoreReviews} from '../scores/importReviews';
import type {ImportReview} from './importReview';

/** By file kind. */
export const reviews: Record<string, ImportReview> = {...scoreReviews};
