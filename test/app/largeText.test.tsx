import {render, screen} from '@testing-library/react-native';
import {Dimensions, Text} from 'react-native';
import {BadgeGrid} from '../../src/screens/badges/components/BadgeGrid';
import {CardBracket} from '../../src/screens/tournaments/TournamentDetailScreen/fixtures/CardBracket';

jest.mock(
  '../../src/screens/tournaments/TournamentDetailScreen/useBoard',
  () => ({useBoard: () => ({})}),
);

const resize = size =>
  Dimensions.set({window: {...Dimensions.get('window'), ...size}});

test.each([
  [390, 1, 'w-1/3'],
  [320, 1, 'w-1/2'],
  [430, 3.1, 'w-1/2'],
  [320, 3.1, 'w-full'],
])(
  'at %d wide with text at %d times, a badge is %s',
  (width, fontScale, share) => {
    resize({width, fontScale});
    render(<BadgeGrid>{[<Text key="a">Ambassador</Text>]}</BadgeGrid>);

    expect(screen.toJSON().children[0].props.className).toContain(share);
  },
);

test.each([
  [1, 186],
  [3.1, 186 * 1.6],
])(
  "with text at %d times, a bracket's round is %d wide",
  (fontScale, width) => {
    resize({width: 320, fontScale});
    render(
      <CardBracket schedule={{rounds: [{title: 'Final', matches: []}]}} />,
    );

    expect(screen.getByText('Final')).toHaveStyle({width});
  },
);
