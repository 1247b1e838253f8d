const {default: Sequencer} = require('@jest/test-sequencer');
const sortBy = require('lodash/sortBy');

// Workers that start the app together would each compile all of it. So one
// starts it while the others test the rules.
module.exports = class extends Sequencer {
  sort = tests =>
    sortBy(
      super.sort(tests),
      ({path}) => !path.includes('everyScreen'),
      ({path}) => path.endsWith('.tsx'),
    );
};
