import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FieldCover} from '../../../components/art/FieldCover';
import {Mark} from '../../../components/art/Mark';
import {Typography} from '../../../components/Typography';

/** What the sign-in form takes under the hero, with a refusal showing. */
const FORM_HEIGHT = 470;
const ROOM_TO_STACK = 220;

export function WelcomeHero(): ReactNode {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const room = height - bottom - FORM_HEIGHT;
  return (
    <View
      className="justify-end px-6 pb-12"
      style={{minHeight: Math.min(room, 340), paddingTop: top}}>
      <FieldCover sport="futsal" ground="dusk" faint />
      <View
        className={clsx(
          room - top < ROOM_TO_STACK && '-ml-2 flex-row items-center gap-1',
        )}>
        <Mark size={56} />
        <Typography variant="display" tone="on-cover">
          {t('appName')}
        </Typography>
      </View>
      <Typography tone="on-cover">{t('signIn.tagline')}</Typography>
    </View>
  );
}
