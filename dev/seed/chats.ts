import {randomUUID} from 'node:crypto';
import {chatCommands, chatRoutes} from '@hitoase/contract/chat';
import {discoveryRoutes} from '@hitoase/contract/discovery';
import {atJapanTime, japanDay, shiftDay} from '@hitoase/contract/japanTime';
import {inviteRoutes} from '@hitoase/contract/teams';
import {subHours} from 'date-fns';
import type {Actor} from '../apiClient';
import {connectSocket} from '../connectSocket';
import type {DevServer} from '../server/startDevServer';
import scripts from './chats.json';
import type {People} from './people';
import type {SeededTeam} from './teams';

type Line = [
  daysAgo: number,
  time: string,
  speaker: keyof People,
  text: string,
];

/** A team's chat, or one that its first speaker opens with a host. */
type Script = {lines: [Line, ...Line[]]} & (
  {team: string} | {host: keyof People}
);

export async function reply(
  url: string,
  speaker: Actor,
  id: string,
  text: string,
): Promise<void> {
  const {lastSeq: seq} = await speaker.call(chatRoutes.messages, {id});
  await speaker.call(chatRoutes.markRead, {id, seq});
  const socket = await connectSocket(url, speaker);
  await socket.emitWithAck(chatCommands.send.name, {
    conversationId: id,
    clientId: randomUUID(),
    text,
  });
  socket.close();
}

/** Leaves Aki with unread messages, an invite and a withdrawn one. It moves the clock. */
export async function seedChats(
  {url, clock}: Pick<DevServer, 'url' | 'clock'>,
  people: People,
  teams: SeededTeam[],
): Promise<void> {
  const teamNamed = (name: string): SeededTeam =>
    teams.find(team => team.name === name) as SeededTeam;

  async function open(script: Script): Promise<string> {
    if ('team' in script) {
      return teamNamed(script.team).conversationId;
    }
    const [[, , firstSpeaker]] = script.lines;
    const asker = people[firstSpeaker];
    const {items} = await asker.call(discoveryRoutes.list, {region: 'tokyo'});
    const event = items.find(({hostId}) => hostId === people[script.host].id);
    const eventId = String(event?.id);
    return (await asker.call(chatRoutes.openDirect, {eventId})).id;
  }

  // The newest lines are from before 09:00, so until then they are yesterday's.
  const lastMorning = japanDay(subHours(Date.now(), 9));
  for (const script of scripts as Script[]) {
    const id = await open(script);
    for (const [daysAgo, time, speaker, text] of script.lines) {
      clock.set(atJapanTime(shiftDay(lastMorning, -daysAgo), time));
      await reply(url, people[speaker], id, text);
    }
  }
  const jets = teamNamed('Meguro Jets');
  const withdrawn = {id: jets.id, userId: people.aki.id};
  await jets.owner.call(inviteRoutes.invite, withdrawn);
  await jets.owner.call(inviteRoutes.withdraw, withdrawn);
  const {id, owner} = teamNamed('Nakano Owls');
  await owner.call(inviteRoutes.invite, {id, userId: people.aki.id});
}
