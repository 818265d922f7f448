import { createSlice } from '@reduxjs/toolkit'

export const calendarImportSlice = createSlice({
  name: 'calendarImport',
  initialState: {},
  reducers: {},
})
