const { withGradleProperties } = require("expo/config-plugins")

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB"

/** Raises AsyncStorage's total size on Android, whose default of 6 MB a busy studio exceeds. */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: "512" },
    ]
    return gradleConfig
  })
}
