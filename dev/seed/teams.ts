import type {Sport} from '@hitoase/contract/sports';
import {teamRoutes, type Team} from '@hitoase/contract/teams';
import type {Actor} from '../apiClient';
import type {People} from './people';

const clubs: Array<[keyof People, string, Sport]> = [
  ['aki', 'Setagaya FC', 'futsal'],
  ['yui', 'Kichijoji United', 'futsal'],
  ['kai', 'Koto Waves', 'futsal'],
  ['daichi', '下北沢キッカーズ', 'futsal'],
  ['sota', 'Ota Rockets', 'futsal'],
  ['mei', 'みなとみらいFC', 'futsal'],
  ['kai', 'Meguro Jets', 'basketball'],
  ['sakura', 'Nakano Owls', 'basketball'],
  ['kenta', '幕張シーガルズ', 'basketball'],
  ['ren', 'Ueno Pandas', 'basketball'],
  ['nao', 'Urawa Comets', 'basketball'],
];

export interface SeededTeam extends Team {
  owner: Actor;
}

export async function seedTeams(people: People): Promise<SeededTeam[]> {
  const teams: SeededTeam[] = [];
  for (const [ownerName, name, sport] of clubs) {
    const owner = people[ownerName];
    teams.push({
      ...(await owner.call(teamRoutes.create, {name, sport})),
      owner,
    });
  }
  return teams;
}
