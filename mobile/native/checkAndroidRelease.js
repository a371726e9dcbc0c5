// Gradle runs this before it builds a release. See release.gradle.
const { requireAndroidRelease } = require('./settings');

try {
  requireAndroidRelease();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
