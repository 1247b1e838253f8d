import {SIZES} from '../../../test/harness/matchDay';
import {fitProblem, nearestFit} from './fit';
import {commonPlans, workloadOf} from './plans';
import {DEFAULT_RULES, ruleChanges} from './rules';
import {usualRules} from './sportRules';

const figures = (entrants, courts) =>
  commonPlans(entrants).map(plan => [
    plan.name,
    ...Object.values(workloadOf(plan, entrants, courts)),
  ]);

test('each plan counts its matches, each entrant’s fewest and most, and its length', () => {
  expect(figures(8, 2)).toEqual([
    ['groups-knockout', 16, 3, 5, 8],
    ['groups-placement', 16, 4, 4, 8],
    ['league', 28, 7, 7, 14],
    ['knockout', 7, 1, 3, 4],
  ]);
  expect(figures(5, 1)).toEqual([
    ['league-final', 11, 4, 5, 11],
    ['league', 10, 4, 4, 10],
    ['knockout', 4, 1, 3, 4],
  ]);
});

test('a consolation bracket gives everyone a second match', () => {
  const plan = {
    format: 'knockout',
    rules: {...DEFAULT_RULES, consolation: true},
  };

  expect(workloadOf(plan, 8, 1)).toMatchObject({
    matches: 10,
    fewest: 2,
    most: 3,
  });
});

test('every plan on offer fits its entrants, and its nearest fits any others', () => {
  for (const planned of SIZES) {
    for (const {rules} of commonPlans(planned)) {
      expect(nearestFit(rules, planned)).toEqual(rules);
      expect(
        SIZES.filter(came => fitProblem(nearestFit(rules, came), came)),
      ).toEqual([]);
    }
  }
});

test('every sport’s usual rules are ones that the API takes', () => {
  for (const rules of Object.values(usualRules)) {
    expect(ruleChanges.parse(rules)).toEqual(rules);
  }
});
