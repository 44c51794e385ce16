/** For display only: the server awards points. */
export const FIRST_MATCH_POINTS = 20;
