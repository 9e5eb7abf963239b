export const scoreReviews = {};
