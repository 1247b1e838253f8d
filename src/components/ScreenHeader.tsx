import type {ReactNode} from 'react';
import {View} from 'react-native';
import {BackButton} from './BackButton';
import {TopBar} from './TopBar';
import {Typography} from './Typography';

interface Props {
  title?: string;
  subtitle?: ReactNode;
  children?: ReactNode;
}

export const ScreenHeader = ({title, subtitle, children}: Props): ReactNode => (
  <TopBar>
    <BackButton />
    <View className="flex-1 items-center">
      {title ? (
        <Typography
          role="heading"
          variant="subheading"
          numberOfLines={2}
          className="text-center">
          {title}
        </Typography>
      ) : null}
      {typeof subtitle === 'string' ? (
        <Typography
          variant="caption"
          tone="soft"
          numberOfLines={2}
          className="text-center">
          {subtitle}
        </Typography>
      ) : (
        subtitle
      )}
    </View>
    <View className="min-w-11 flex-row gap-2">{children}</View>
  </TopBar>
);
