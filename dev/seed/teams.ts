import type {Sport} from '@hitoase/contract/sports';
import {inviteRoutes, teamRoutes, type Team} from '@hitoase/contract/teams';
import type {Actor} from '../apiClient';
import type {People} from './people';

type Club = [name: string, Sport, owner: keyof People, ...Array<keyof People>];

const clubs: Club[] = [
  ['Setagaya FC', 'futsal', 'aki', 'ren', 'sakura', 'nao', 'kenta', 'emma'],
  ['Kichijoji United', 'futsal', 'yui', 'hana', 'lucas', 'misaki'],
  ['Koto Waves', 'futsal', 'kai', 'takumi', 'haruto'],
  ['下北沢キッカーズ', 'futsal', 'daichi', 'misaki', 'takumi'],
  ['Ota Rockets', 'futsal', 'sota', 'lucas', 'haruto'],
  ['みなとみらいFC', 'futsal', 'mei', 'hana', 'emma'],
  ['Meguro Jets', 'basketball', 'kai', 'haruto', 'lucas'],
  ['Nakano Owls', 'basketball', 'sakura', 'hana', 'misaki', 'emma'],
  ['幕張シーガルズ', 'basketball', 'kenta', 'takumi', 'lucas'],
  ['Ueno Pandas', 'basketball', 'ren', 'aki', 'yui', 'daichi', 'mei', 'sota'],
  ['Urawa Comets', 'basketball', 'nao', 'haruto', 'emma'],
];

export interface SeededTeam extends Team {
  owner: Actor;
}

export async function seedTeams(people: People): Promise<SeededTeam[]> {
  const teams: SeededTeam[] = [];
  for (const [name, sport, ownerName, ...memberNames] of clubs) {
    const owner = people[ownerName];
    const team = await owner.call(teamRoutes.create, {name, sport});
    const link = await owner.call(inviteRoutes.createLink, {id: team.id});
    for (const memberName of memberNames) {
      await people[memberName].call(inviteRoutes.joinByLink, link);
    }
    teams.push({...team, owner});
  }
  return teams;
}
