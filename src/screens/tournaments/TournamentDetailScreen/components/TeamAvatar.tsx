import type {ReactNode} from 'react';
import {teamName} from '../../../../../translations/tournament/scores';
import {Avatar} from '../../../../components/Avatar';
import {useBoard} from '../useBoard';

interface Props {
  teamId: string;
  size?: number;
}

export function TeamAvatar({teamId, size}: Props): ReactNode {
  const {tournament} = useBoard();
  const name = teamName(tournament, teamId);
  const photo = tournament.teamPhotos[teamId];
  return <Avatar of={{id: teamId, name, photo}} size={size} />;
}
