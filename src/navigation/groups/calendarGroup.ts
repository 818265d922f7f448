export const calendarGroup = { screens: {} }
