import {useNavigation} from '@react-navigation/native';
import People from 'iconsax-react-nativejs/dist/esm/People';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {Touchable} from '../../../components/Touchable';
import {Typography} from '../../../components/Typography';
import {useIsNarrow} from '../../../hooks/useIsNarrow';

/** Shows its label wherever that fits, since the icon alone is unclear. */
export function FindTeamButton(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const narrow = useIsNarrow();
  const label = t('recruiting.find');
  const open = (): void => navigation.navigate('FindTeam');
  return narrow ? (
    <IconButton variant="page" icon={People} label={label} onPress={open} />
  ) : (
    <Touchable
      className="h-11 justify-center rounded-full border border-line bg-page px-3"
      onPress={open}>
      <Typography variant="tag">{label}</Typography>
    </Touchable>
  );
}
