import {useNavigation} from '@react-navigation/native';
import People from 'iconsax-react-nativejs/dist/esm/People';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useRegionOptions, useSportOptions} from '../../components/form/options';
import {OptionChip} from '../../components/OptionChip';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {EmptyState} from '../../components/states/EmptyState';
import {SkeletonBlock, Skeleton} from '../../components/states/Skeleton';
import {useRecruitingTeams} from '../../hooks/teams/useRecruitingTeams';
import {useFilters} from '../../store/filters';
import {TeamCard} from './components/TeamCard';

const skeleton = (
  <Skeleton>
    <SkeletonBlock className="h-36" />
    <SkeletonBlock className="h-36" />
    <SkeletonBlock className="h-36" />
  </Skeleton>
);

export function FindTeamScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'recruiting'});
  const navigation = useNavigation();
  const home = useFilters();
  const [region, setRegion] = useState(home.region);
  const [sport, setSport] = useState(home.sport);
  const teams = useRecruitingTeams({region, sport});
  const showAll = {
    label: t('showAll'),
    onPress() {
      setRegion(undefined);
      setSport(undefined);
    },
  };
  const create = {
    label: t('create'),
    onPress: () => navigation.navigate('CreateTeam'),
  };
  const filtered = Boolean(region ?? sport);

  return (
    <Screen>
      <ScreenHeader title={t('find')} />
      <View className="flex-row gap-2 px-5 pb-3 pt-1">
        <OptionChip
          title={t('region')}
          anyLabel={t('anyRegion')}
          options={useRegionOptions()}
          value={region}
          onPick={setRegion}
        />
        <OptionChip
          title={t('sport')}
          anyLabel={t('anySport')}
          options={useSportOptions()}
          value={sport}
          onPick={setSport}
        />
      </View>
      <PagedList
        key={`${region}:${sport}`}
        query={teams}
        skeleton={skeleton}
        empty={
          <EmptyState
            icon={People}
            title={t('none')}
            message={t(filtered ? 'noneHere' : 'noneAtAll')}
            action={filtered ? showAll : create}
          />
        }
        renderItem={({item}) => <TeamCard team={item} />}
      />
    </Screen>
  );
}
