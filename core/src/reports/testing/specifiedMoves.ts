/** The specification's table, written out apart from the one that the code uses. */
export const SPECIFIED_MOVES = [
  'author: draft → submitted',
  'author: submitted → withdrawn',
  'author: returned → submitted',
  'reviewer: submitted → inReview',
  'reviewer: inReview → approved',
  'reviewer: inReview → rejected',
  'reviewer: inReview → returned',
  // Our one addition: without it, nobody could close a returned report.
  'author: returned → withdrawn',
];
