export const chatGroup = { screens: {} }
