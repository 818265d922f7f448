export const scoutGroup = { screens: {} }
