import type {User} from '@hitoase/contract/accounts';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import type {AccountStatus} from '../sessions/queries';
import {imageFor} from '../visibility/queries';

interface UserRow extends Omit<User, 'email' | 'gender'> {
  sealedEmail: Buffer;
  sealedGender: Buffer | null;
}

interface NewUser extends Omit<
  UserRow,
  | 'avatar'
  | 'currentAvatar'
  | 'emailConfirmed'
  | 'loginStreak'
  | 'lastLoginDate'
  | 'status'
  | 'createdAt'
> {
  emailIndex: Buffer;
  passwordHash: string;
}

export interface Account
  extends AccountStatus, Pick<UserRow, 'id' | 'sealedEmail' | 'language'> {
  passwordHash: string;
}

export type Secret = Pick<Account, 'id' | 'passwordHash'>;

/** Inserts nothing if the address is taken. */
export const insertUser = (tx: Transaction, user: NewUser): Promise<number> =>
  tx.run(sql`
    insert into users (id, sealed_email, email_index, password_hash, nickname,
      region, sealed_gender, language, invite_code, invited_by, created_at)
    values (${user.id}, ${user.sealedEmail}, ${user.emailIndex},
      ${user.passwordHash}, ${user.nickname}, ${user.region},
      ${user.sealedGender}, ${user.language}, ${user.inviteCode},
      ${user.invitedBy}, ${tx.now})
    on conflict (email_index) do nothing`);

export const selectUser = (db: Queryable, viewer: Viewer): Promise<UserRow> =>
  db.one(sql`
    select id, nickname, region, sealed_email, sealed_gender, language,
      invite_code, invited_by, login_streak, last_login_date, status, created_at,
      email_confirmed_at is not null as email_confirmed,
      coalesce(${imageFor(viewer, sql`next_avatar_id`)},
        ${imageFor(viewer, sql`avatar_id`)}) as avatar,
      ${imageFor(viewer, sql`avatar_id`)} as current_avatar
    from users where id = ${viewer.id}`);

export const findAccount = (
  db: Queryable,
  emailIndex: Buffer,
): Promise<Account | undefined> =>
  db.first(sql`
    select id, sealed_email, language, status, suspended_for, password_hash
    from users where email_index = ${emailIndex}`);

export const selectSecret = (db: Queryable, id: string): Promise<Secret> =>
  db.one(sql`select id, password_hash from users where id = ${id}`);

/** Blocks a password reset until the commit. Returns 0 if the password has changed. */
export const lockPassword = (
  tx: Transaction,
  {id, passwordHash}: Secret,
): Promise<number> =>
  tx.run(sql`
    select from users where id = ${id} and password_hash = ${passwordHash}
    for no key update`);

export const findInviteCodeOwner = (
  db: Queryable,
  inviteCode: string,
): Promise<{id: string} | undefined> =>
  db.first(sql`select id from users where invite_code = ${inviteCode}`);

export const updateProfile = (
  tx: Transaction,
  id: string,
  {nickname, region, language}: Partial<UserRow>,
): Promise<number> =>
  tx.run(sql`
    update users set
      nickname = coalesce(${nickname}, nickname),
      region = coalesce(${region}, region),
      language = coalesce(${language}, language)
    where id = ${id}`);

export const updateGender = (
  tx: Transaction,
  id: string,
  sealedGender: Buffer | null,
): Promise<number> =>
  tx.run(
    sql`update users set sealed_gender = ${sealedGender} where id = ${id}`,
  );

export const updateAvatar = (
  tx: Transaction,
  id: string,
  avatarId: string | null,
): Promise<number> =>
  tx.run(sql`
    update users
    set next_avatar_id = ${avatarId}, avatar_id = ${avatarId && sql`avatar_id`}
    where id = ${id}`);

/** Touches no row if the day has been counted already. */
export const updateStreak = (
  tx: Transaction,
  id: string,
  day: string,
): Promise<number> =>
  tx.run(sql`
    update users set last_login_date = ${day}, login_streak =
      case last_login_date + 1 when ${day} then login_streak + 1 else 1 end
    where id = ${id} and (last_login_date is null or last_login_date < ${day})`);

export const updatePassword = (
  tx: Transaction,
  id: string,
  passwordHash: string,
): Promise<number> =>
  tx.run(
    sql`update users set password_hash = ${passwordHash} where id = ${id}`,
  );
