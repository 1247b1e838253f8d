import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Loaded} from '../../components/states/Loaded';
import {useMe} from '../../hooks/account/useMe';
import type {Size} from '../../utils/pins';
import {EventMap} from './components/EventMap';

export function MapScreen(): ReactNode {
  const me = useMe();
  const [size, setSize] = useState<Size>();
  return (
    <View
      className="flex-1 justify-center bg-page"
      // A hidden tab reports a size of zero.
      onLayout={({nativeEvent: {layout}}) => layout.width && setSize(layout)}>
      <Loaded query={me} skeleton={<View className="flex-1 bg-raised" />}>
        {({region}) => size && <EventMap home={region} size={size} />}
      </Loaded>
    </View>
  );
}
