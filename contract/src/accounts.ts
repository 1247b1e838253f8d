import {z} from 'zod';
import {email, id, password, text, typedCode} from './fields';
import {languages, type Language} from './languages';
import type {Person} from './people';
import {publicText} from './publicText';
import {region} from './regions';
import {returns, type Route} from './route';

export const NICKNAME_MAX = 20;
export const PASSWORD_MIN = 8;

/** How long each kind of mailed code works. */
export const codeMinutes = {reset: 10, change: 10, confirm: 24 * 60};
export type CodePurpose = keyof typeof codeMinutes;

export const genders = ['male', 'female', 'other'] as const;
export type Gender = (typeof genders)[number];

export interface User extends Person {
  /** The avatar that others see while a new one waits for its check. */
  currentAvatar: Person['avatar'];
  email: string;
  emailConfirmed: boolean;
  gender: Gender | null;
  language: Language;
  inviteCode: string;
  invitedBy: string | null;
  /** Days in a row, in Japan, up to `lastLoginDate`. */
  loginStreak: number;
  lastLoginDate: string;
  status: 'active' | 'suspended';
  createdAt: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignedIn extends Tokens {
  user: User;
}

const profile = z.object({
  nickname: publicText(text({min: 2, max: NICKNAME_MAX})),
  region,
  gender: z.enum(genders).nullish(),
});

const credentials = z.object({email, password: password(1)});
const mailedCode = typedCode.regex(/^\d{8}$/, 'notMailedCode');

const byRefreshToken = z.object({refreshToken: text({max: 200})});

/** The part of a refresh token that is enough to end its sign-in, but not to use it. */
export const familyOf = (refreshToken: string): string =>
  refreshToken.replace(/\..*/, '');

export const accountRoutes = {
  signUp: {
    method: 'post',
    path: '/auth/signup',
    open: true,
    status: 201,
    input: profile.extend({
      email,
      password: password(PASSWORD_MIN),
      inviteCode: typedCode.nullish(),
    }),
    output: returns<SignedIn>(),
  },
  signIn: {
    method: 'post',
    path: '/auth/login',
    open: true,
    input: credentials,
    output: returns<SignedIn>(),
  },
  refresh: {
    method: 'post',
    path: '/auth/refresh',
    open: true,
    input: byRefreshToken,
    output: returns<Tokens>(),
  },
  requestReset: {
    method: 'post',
    path: '/auth/reset',
    open: true,
    status: 202,
    input: z.object({email}),
  },
  confirmReset: {
    method: 'post',
    path: '/auth/reset/confirm',
    open: true,
    input: z.object({
      email,
      code: mailedCode,
      password: password(PASSWORD_MIN),
    }),
  },
  signOut: {method: 'post', path: '/auth/logout'},
  revoke: {
    method: 'post',
    path: '/auth/revoke',
    open: true,
    input: byRefreshToken,
  },
  me: {method: 'get', path: '/me', output: returns<User>()},
  update: {
    method: 'patch',
    path: '/me',
    input: profile
      .extend({language: z.enum(languages), avatarId: id.nullable()})
      .partial(),
    output: returns<User>(),
  },
  visit: {method: 'post', path: '/me/visits'},
  changePassword: {
    method: 'post',
    path: '/me/password',
    input: z.object({
      currentPassword: password(1),
      password: password(PASSWORD_MIN),
    }),
  },
  requestEmailCode: {method: 'post', path: '/me/email/code', status: 202},
  requestEmailChange: {
    method: 'post',
    path: '/me/email/change',
    status: 202,
    input: credentials,
  },
  confirmEmail: {
    method: 'put',
    path: '/me/email',
    input: z.object({email, code: mailedCode}),
    output: returns<User>(),
  },
} satisfies Record<string, Route>;

export const accountRefusals = {
  'email-taken': 409,
  'password-too-common': 400,
  'invite-code-unknown': 400,
  'wrong-credentials': 401,
  'wrong-password': 403,
  'password-unchanged': 400,
  'reset-code-wrong': 400,
  'email-code-wrong': 400,
  'email-unchanged': 400,
  'email-in-use': 409,
  'email-already-confirmed': 409,
  'account-suspended': 403,
  'not-moderator': 403,
  'form-expired': 403,
} as const;
