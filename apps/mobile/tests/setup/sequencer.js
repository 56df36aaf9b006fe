const Sequencer = require("@jest/test-sequencer").default

/**
 * Starts an Android file first. Each preset has its own Babel cache, so two workers then fill one
 * cache each instead of both transforming the same modules.
 */
module.exports = class PresetSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests)
    const androidTest = sortedTests.find(
      ({ context }) => context.config.displayName.name === "android",
    )
    if (!androidTest) return sortedTests
    return [androidTest, ...sortedTests.filter((test) => test !== androidTest)]
  }
}
