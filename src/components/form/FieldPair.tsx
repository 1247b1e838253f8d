import type {ReactNode} from 'react';
import {View} from 'react-native';

/** Two short fields side by side, or stacked where the phone is too narrow. */
export const FieldPair = ({
  children,
}: {
  children: [ReactNode, ReactNode];
}): ReactNode => (
  <View className="flex-row flex-wrap gap-3">
    {children.map((field, index) => (
      <View key={index} className="grow basis-40">
        {field}
      </View>
    ))}
  </View>
);
