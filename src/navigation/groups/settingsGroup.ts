export const settingsGroup = { screens: {} }
