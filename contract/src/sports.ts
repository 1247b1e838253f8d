import {z} from 'zod';

export const sports = [
  'futsal',
  'soccer',
  'basketball',
  'volleyball',
  'badminton',
  'tennis',
  'table-tennis',
  'baseball',
  'softball',
  'running',
  'cycling',
  'hiking',
  'golf',
  'swimming',
  'bouldering',
  'yoga',
  'dance',
  'rugby',
  'handball',
  'pickleball',
  'other',
] as const;

export type Sport = (typeof sports)[number];
export const sport = z.enum(sports);
