import {splitAtLinks} from './webLinks';

test.each([
  [['集合は', 'https://maps.example/@35.6,139.6,17z?q=a%20b', 'です。']],
  [['See (', 'http://a.example/x', '), ', 'https://b.example/y_(z)', '.']],
  [['tel:110 javascript:go() hitoase://events example.com https://']],
])('only web addresses are cut out of %j', parts => {
  expect(splitAtLinks(parts.join(''))).toEqual(parts);
});
