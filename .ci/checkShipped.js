// Fails if a bundle's source map lists a file that only developers should run.
const fs = require('node:fs');
const path = require('node:path');

for (const bundle of process.argv.slice(2)) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundle}.map`, 'utf8'));
  for (const source of sources) {
    const file = path.relative('.', path.resolve(path.dirname(bundle), source));
    if (/^(dev|test|bench)\//.test(file)) {
      console.error(`${bundle} holds ${file}`);
      process.exitCode = 1;
    }
  }
}
