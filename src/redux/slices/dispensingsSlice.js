import { createSlice } from '@reduxjs/toolkit';

export const dispensingsSlice = createSlice({
  name: 'dispensings',
  initialState: {},
  reducers: {},
});
