import {badgeCodes} from '@hitoase/contract/badges';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BadgeArt} from '../../../components/badges/BadgeArt';
import {Card} from '../../../components/Card';
import {Typography} from '../../../components/Typography';
import {useBadges} from '../../../hooks/badges/useBadges';

const SHOWN = 4;

export function BadgesTile(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: badges} = useBadges();
  const newestFirst = [...(badges ?? [])].sort((a, b) =>
    (b.earnedAt ?? '').localeCompare(a.earnedAt ?? ''),
  );
  return (
    <Card
      className="min-w-0 grow-[3] basis-24 gap-1"
      onPress={() => navigation.navigate('Badges')}>
      <Typography variant="tag" tone="soft">
        {t('badges.title')}
      </Typography>
      <Typography variant="heading">
        {badges?.filter(({earnedAt}) => earnedAt).length ?? '–'}
        <Typography variant="caption" tone="soft">
          {` / ${badgeCodes.length}`}
        </Typography>
      </Typography>
      <View className="h-[30px] flex-row flex-wrap gap-0.5 overflow-hidden">
        {newestFirst.slice(0, SHOWN).map(badge => (
          <BadgeArt key={badge.code} badge={badge} size={30} />
        ))}
      </View>
    </Card>
  );
}
