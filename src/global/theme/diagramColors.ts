/** The same in both color schemes, since a flag and a compass needle have fixed colors. */
export const DIAGRAM_COLORS = {
  background: '#F5F4F0',
  blue: '#3F6FD0',
  gold: '#F8BE36',
  gray: '#D5D9E0',
  outline: '#14294B',
  paper: '#FFFFFF',
  red: '#D2453B',
}
