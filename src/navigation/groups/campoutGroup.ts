export const campoutGroup = { screens: {} }
