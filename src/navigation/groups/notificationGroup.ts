export const notificationGroup = { screens: {} }
