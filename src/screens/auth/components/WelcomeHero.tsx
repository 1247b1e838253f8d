import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FieldCover} from '../../../components/art/FieldCover';
import {Mark} from '../../../components/art/Mark';
import {Typography} from '../../../components/Typography';

export function WelcomeHero(): ReactNode {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const {top} = useSafeAreaInsets();
  return (
    <View
      className="justify-end px-6 pb-12"
      style={{minHeight: Math.min(height * 0.4, 340), paddingTop: top}}>
      <FieldCover sport="futsal" ground="dusk" />
      <Mark size={56} />
      <Typography variant="display" tone="on-cover">
        {t('appName')}
      </Typography>
      <Typography tone="on-cover">{t('signIn.tagline')}</Typography>
    </View>
  );
}
