import {useNavigation} from '@react-navigation/native';
import People from 'iconsax-react-nativejs/dist/esm/People';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {Card} from '../../../components/Card';
import {FirstFew} from '../../../components/FirstFew';
import {IconDisc} from '../../../components/IconDisc';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {Loaded} from '../../../components/states/Loaded';
import {RowsSkeleton} from '../../../components/states/Skeleton';
import {TeamRow} from '../../../components/teams/TeamRow';
import {useMyTeams} from '../../../hooks/teams/useMyTeams';

export function MyTeams(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useMyTeams();
  return (
    <View>
      <SectionHeader title={t('teams.mine')}>
        <ActionButton
          variant="text"
          compact
          label={t('teams.create')}
          onPress={() => navigation.navigate('CreateTeam')}
        />
      </SectionHeader>
      <Loaded compact query={query} skeleton={<RowsSkeleton rows={2} />}>
        {teams => (
          <Card rows>
            <FirstFew count={5}>
              {teams.map(team => (
                <TeamRow key={team.id} team={team} />
              ))}
            </FirstFew>
            {teams.length === 0 && (
              <>
                <ListRow
                  leading={<IconDisc icon={People} />}
                  title={t('teams.none')}
                  caption={t('teams.noneMessage')}
                />
                <ActionButton
                  variant="tonal"
                  compact
                  className="my-2"
                  label={t('recruiting.find')}
                  onPress={() => navigation.navigate('FindTeam')}
                />
              </>
            )}
          </Card>
        )}
      </Loaded>
    </View>
  );
}
