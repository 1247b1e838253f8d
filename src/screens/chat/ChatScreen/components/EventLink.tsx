import type {ChatEvent} from '@hitoase/contract/chat';
import {useNavigation} from '@react-navigation/native';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SportTile} from '../../../../components/art/SportTile';
import {Card} from '../../../../components/Card';
import {Icon} from '../../../../components/Icon';
import {Typography} from '../../../../components/Typography';

/** Says which event a direct chat began from, and leads back to it. */
export function EventLink({
  event: {id, title, sport, startsAt},
}: {
  event: ChatEvent;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      rows
      className="mx-5 mb-1 mt-2 flex-row items-center gap-3"
      onPress={() => navigation.navigate('EventDetail', {id}, {pop: true})}>
      <SportTile sport={sport} size={36} />
      <View className="flex-1">
        <Typography variant="caption" tone="soft" numberOfLines={1}>
          {t('chat.aboutEvent', {startsAt})}
        </Typography>
        <Typography variant="label" numberOfLines={1}>
          {title}
        </Typography>
      </View>
      <Icon glyph={ArrowRight2} tone="soft" size={16} />
    </Card>
  );
}
