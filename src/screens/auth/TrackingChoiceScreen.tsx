import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useBottomClearance} from '../../hooks/useBottomClearance';
import {usePreferences} from '../../store/preferences';

export function TrackingChoiceScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'tracking'});
  const paddingBottom = useBottomClearance();
  return (
    <Screen>
      <ScrollView
        className="flex-1"
        contentContainerClassName="grow justify-center px-3">
        <EmptyState
          icon={ShieldTick}
          title={t('title')}
          message={t('message')}
        />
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
