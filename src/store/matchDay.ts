import {create} from 'zustand';

/** What the organiser last planned with, which the timetable then starts from. */
export const useMatchDay = create(() => ({courts: 1, matchMinutes: 20}));
