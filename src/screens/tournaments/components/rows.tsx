import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {Toggle} from '../../../components/Toggle';
import {Typography} from '../../../components/Typography';

interface NumberProps {
  title: string;
  value: number;
  /** Shown in place of the number. */
  text?: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function NumberRow({
  title,
  value,
  text,
  min,
  max,
  step = 1,
  onChange,
}: NumberProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ListRow
      title={title}
      control={
        <View className="flex-row items-center">
          <IconButton
            icon={Minus}
            variant="page"
            label={t('match.lower', {label: title})}
            disabled={value - step < min}
            onPress={() => onChange(value - step)}
          />
          <Typography
            aria-live="polite"
            variant="subheading"
            className="min-w-10 text-center">
            {text ?? value}
          </Typography>
          <IconButton
            icon={Add}
            variant="page"
            label={t('match.raise', {label: title})}
            disabled={value + step > max}
            onPress={() => onChange(value + step)}
          />
        </View>
      }
    />
  );
}

interface ToggleProps {
  title: string;
  caption?: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export const ToggleRow = ({
  title,
  caption,
  ...toggle
}: ToggleProps): ReactNode => (
  <ListRow
    title={title}
    caption={caption}
    control={<Toggle label={title} {...toggle} />}
  />
);
