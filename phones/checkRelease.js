// Gradle and Xcode run this before a release build. Xcode lists `error:` lines.
const {findReleaseProblems} = require('./settings');

for (const problem of findReleaseProblems(process.argv[2])) {
  console.error(`error: ${problem}`);
  process.exitCode = 1;
}
