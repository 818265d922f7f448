export const SCREEN_GUTTER = 20
export const MIN_TOUCH_TARGET = 44
export const RADIUS = { tag: 6, control: 12, card: 16, sheet: 20, pill: 999 }
export const SHADOWS = {
  card: '0 1px 2px rgba(10, 16, 29, 0.07)',
  raised: '0 4px 12px rgba(10, 16, 29, 0.16)',
}
