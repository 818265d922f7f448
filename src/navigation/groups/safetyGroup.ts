export const safetyGroup = { screens: {} }
