import type {Team} from '@hitoase/contract/teams';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {Typography} from '../../../components/Typography';
import {TeamTags} from './TeamTags';

export function TeamCard({team}: {team: Team}): ReactNode {
  const navigation = useNavigation();
  return (
    <Card
      className="mb-3 gap-3"
      onPress={() => navigation.navigate('PublicTeam', {id: team.id})}>
      <View className="flex-row items-center gap-3.5">
        <Avatar of={team} size={56} />
        <View className="flex-1">
          <Typography variant="subheading" numberOfLines={2}>
            {team.name}
          </Typography>
          {team.about ? (
            <Typography variant="caption" tone="soft" numberOfLines={2}>
              {team.about.replace(/\s+/g, ' ')}
            </Typography>
          ) : null}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <TeamTags team={team} />
      </View>
    </Card>
  );
}
