import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Typography} from './Typography';

interface Props {
  title: string;
  note?: string;
  children?: ReactNode;
}

export const SectionHeader = ({title, note, children}: Props): ReactNode => (
  <View className="min-h-11 flex-row items-center gap-2">
    <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5 py-2">
      <Typography role="heading" variant="subheading">
        {title}
      </Typography>
      {note ? (
        <Typography variant="caption" tone="soft">
          {note}
        </Typography>
      ) : null}
    </View>
    {children}
  </View>
);
