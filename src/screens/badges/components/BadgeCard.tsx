import type {Badge} from '@hitoase/contract/badges';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BadgeArt} from '../../../components/badges/BadgeArt';
import {Sheet} from '../../../components/sheets/Sheet';
import {Touchable} from '../../../components/Touchable';
import {Typography} from '../../../components/Typography';
import {useDates} from '../../../hooks/useDates';
import {useSheet} from '../../../hooks/useSheet';
import {BadgeProgress} from './BadgeProgress';

export function BadgeCard({badge}: {badge: Badge}): ReactNode {
  const {code, earnedAt} = badge;
  const {t} = useTranslation();
  const {format} = useDates();
  const [sheet, openSheet] = useSheet();
  const name = t(`badgeTypes.${code}.name`);
  const condition = t(`badgeTypes.${code}.condition`);
  return (
    <>
      <Touchable
        onPress={openSheet}
        className="grow items-center rounded-3xl border border-rim bg-card py-3.5">
        <BadgeArt badge={badge} size={72} />
        <Typography variant="label" className="mt-2 px-1 text-center">
          {name}
        </Typography>
        <Typography
          variant="caption"
          tone="soft"
          className="px-1.5 text-center">
          {earnedAt ? format(earnedAt, 'date') : condition}
        </Typography>
        {!earnedAt && <BadgeProgress badge={badge} />}
      </Touchable>
      <Sheet {...sheet} title={name} message={condition}>
        <View className="items-center gap-3 py-2">
          <BadgeArt badge={badge} size={144} />
          {earnedAt ? (
            <Typography tone="accent-text">
              {t('badges.earnedOn', {earnedAt})}
            </Typography>
          ) : (
            <BadgeProgress badge={badge} />
          )}
        </View>
      </Sheet>
    </>
  );
}
