import { createContext } from 'react'

/** True during iOS's back swipe, which reveals the previous screen before it has focus. */
export const IsSwipingBackContext = createContext(false)
