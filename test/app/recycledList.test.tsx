import {act, renderAsync, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {RecycledList} from '../../src/components/RecycledList';

const listOf = names => (
  <RecycledList
    data={names}
    keyExtractor={name => name}
    renderItem={({item}) => <Text>{item}</Text>}
  />
);

test('a measurement that arrives after the list got shorter does no harm', async () => {
  await renderAsync(listOf(['Komazawa', 'Ueno', 'Yoyogi']));
  const lastCell = screen.UNSAFE_root.find(
    ({type, props}) => type === 'View' && props.index === 2,
  );
  const {onLayout} = lastCell.props;

  await screen.rerenderAsync(listOf(['Yoyogi']));

  const nativeEvent = {layout: {width: 100, height: 100}};
  expect(() => act(() => onLayout({nativeEvent}))).not.toThrow();
});
