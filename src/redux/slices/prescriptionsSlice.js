import { createSlice } from '@reduxjs/toolkit';

export const prescriptionsSlice = createSlice({
  name: 'prescriptions',
  initialState: {},
  reducers: {},
});
