import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { BackgroundId, Profile } from "@two-skies/core";
import { setupSaved } from "@/setup/setupSlice";

const profileSlice = createSlice({
  name: "profile",
  initialState: null as Profile | null,
  reducers: {
    namesChanged: (profile, action: PayloadAction<Pick<Profile, "childName" | "homeAName" | "homeBName">>) =>
      profile && { ...profile, ...action.payload },
    backgroundSelected: (profile, action: PayloadAction<BackgroundId>) =>
      profile && { ...profile, backgroundId: action.payload },
    muteToggled: (profile) => profile && { ...profile, muted: !profile.muted },
  },
  extraReducers: (builder) => {
    builder.addCase(setupSaved, (_profile, action) => action.payload.profile);
  },
});

export const { namesChanged, backgroundSelected, muteToggled } = profileSlice.actions;
export const profileReducer = profileSlice.reducer;
