/** The `windowSize` of a long list, in screen heights. The default of 21 mounts 200 rows. */
export const LIST_WINDOW_SIZE = 5
