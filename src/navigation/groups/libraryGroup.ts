export const libraryGroup = { screens: {} }
