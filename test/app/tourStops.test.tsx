import {rootStack} from '../../src/navigation/rootStack';
import {signedInStops, signedOutStops} from '../harness/tourStops';

/** The components of a navigator's screens, and of the navigators in it. */
const componentsOf = ({screens = {}, groups = {}}) => [
  ...Object.values(groups).flatMap(componentsOf),
  ...Object.values(screens).flatMap(entry =>
    entry.config ? componentsOf(entry.config) : (entry.screen ?? entry).name,
  ),
];

test('the tour stops at every screen of the navigator', () => {
  const toured = [...signedOutStops, ...signedInStops({})].map(
    ([name]) => `${name}Screen`,
  );

  expect(new Set(toured)).toEqual(
    new Set([...componentsOf(rootStack.config), 'TrackingChoiceScreen']),
  );
});
