import {accountRefusals} from './accounts';
import {blockRefusals} from './blocks';
import {chatRefusals} from './chat';
import {eventRefusals} from './events';
import {favouriteRefusals} from './favourites';
import {imageRefusals} from './images';
import {reportRefusals} from './reports';
import {teamRefusals} from './teams';
import {tournamentRefusals} from './tournamentRefusals';

/** Each error code with its HTTP status. Its words are `errors.<code>`. */
export const errorStatuses = {
  'invalid-input': 400,
  'malformed-json': 400,
  'malformed-request': 400,
  unauthenticated: 401,
  forbidden: 403,
  'not-found': 404,
  'body-too-large': 413,
  'too-many-requests': 429,
  'daily-quota': 429,
  'server-error': 500,
  unavailable: 503,
  'storage-unavailable': 503,
  ...accountRefusals,
  ...blockRefusals,
  ...chatRefusals,
  ...eventRefusals,
  ...favouriteRefusals,
  ...imageRefusals,
  ...reportRefusals,
  ...teamRefusals,
  ...tournamentRefusals,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export interface ErrorBody {
  error: {
    code: ErrorCode;
    message: string;
    fields?: Record<string, string>;
  };
}
