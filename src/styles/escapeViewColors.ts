/** The time bands darken with the distance from an exit, so they also read without colour. */
export const ESCAPE_VIEW_COLORS = {
  timeBands: ['#5FAE1E', '#008E94', '#2450D8', '#3B0764'],
  flood: '#D10F37',
  noWayOut: '#000000',
} as const;
