import {clsx} from 'clsx';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ActionButton} from '../../components/ActionButton';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconDisc} from '../../components/IconDisc';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Typography} from '../../components/Typography';
import {useBottomClearance} from '../../hooks/useBottomClearance';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {usePreferences} from '../../store/preferences';

export function TrackingChoiceScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'tracking'});
  const paddingBottom = useBottomClearance();
  const narrow = useIsNarrow();
  const {top} = useSafeAreaInsets();
  return (
    <Screen>
      <View style={{height: top}} />
      <ScrollView
        className="flex-1"
        contentContainerClassName="grow justify-center gap-4 px-5 py-3">
        <View className="items-center gap-3">
          <View
            className={clsx(
              'rounded-full bg-accent-soft',
              narrow ? 'p-3.5' : 'p-[34px]',
            )}>
            <Icon
              glyph={ShieldTick}
              tone="accent-text"
              size={narrow ? 28 : 52}
            />
          </View>
          <Typography role="heading" variant="heading" className="text-center">
            {t('title')}
          </Typography>
          <Typography tone="soft" className="max-w-72 text-center">
            {t('message')}
          </Typography>
        </View>
        <Card rows>
          <ListRow
            leading={!narrow && <IconDisc icon={Mobile} />}
            title={t('sent')}
            caption={t('sentCaption')}
          />
          <ListRow
            leading={!narrow && <IconDisc icon={Map1} />}
            title={t('map')}
            caption={t('mapCaption')}
          />
        </Card>
      </ScrollView>
      <View className="gap-2.5 px-5" style={{paddingBottom}}>
        <ActionButton
          label={t('allow')}
          onPress={() => usePreferences.setState({tracking: 'allowed'})}
        />
        <ActionButton
          variant="outline"
          label={t('decline')}
          onPress={() => usePreferences.setState({tracking: 'declined'})}
        />
      </View>
    </Screen>
  );
}
