import {accountRoutes, type Gender} from '@hitoase/contract/accounts';
import type {Region} from '@hitoase/contract/regions';
import {actorAt, callerAt, type Actor} from '../apiClient';

export const PASSWORD = 'good-sweat-2027';

const cast = {
  aki: ['Aki', 'tokyo', 'female'],
  ren: ['Ren', 'tokyo', 'male'],
  yui: ['Yui', 'tokyo', 'female'],
  kai: ['Kai', 'tokyo', 'male'],
  sakura: ['さくら', 'tokyo', 'female'],
  daichi: ['大地', 'tokyo', 'male'],
  mei: ['Mei', 'kanagawa', 'female'],
  sota: ['そうた', 'kanagawa', 'male'],
  hana: ['Hana', 'osaka', 'female'],
  takumi: ['たくみ', 'osaka', 'male'],
  emma: ['Emma', 'kyoto', 'female'],
  haruto: ['Haruto', 'aichi', 'male'],
  misaki: ['美咲', 'fukuoka', 'female'],
  lucas: ['Lucas', 'hokkaido', 'male'],
  nao: ['Nao', 'saitama', 'other'],
  kenta: ['健太', 'chiba', 'male'],
} satisfies Record<string, [string, Region, Gender]>;

export type People = Record<keyof typeof cast, Actor>;

const invitedByAki = ['yui', 'sakura'];

const emailOf = (name: string): string => `${name}@example.com`;

export const testLogins = ['aki', 'ren', 'yui'].map(emailOf);
export const moderatorLogin = emailOf('misaki');

export async function seedPeople(url: string): Promise<People> {
  const people: Record<string, Actor> = {};
  for (const [name, [nickname, region, gender]] of Object.entries(cast)) {
    const signedIn = await callerAt(url)(accountRoutes.signUp, {
      email: emailOf(name),
      password: PASSWORD,
      nickname,
      region,
      gender,
      inviteCode: invitedByAki.includes(name) ? people.aki?.inviteCode : null,
    });
    people[name] = actorAt(url, signedIn);
  }
  return people as People;
}
