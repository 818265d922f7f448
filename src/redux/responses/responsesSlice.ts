import { createSlice } from '@reduxjs/toolkit'

export const responsesSlice = createSlice({ name: 'responses', initialState: {}, reducers: {} })
