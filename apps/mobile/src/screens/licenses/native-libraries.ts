const REPOSITORIES = [
  ['AndroidX', 'Apache-2.0', 'androidx/androidx'],
  ['Boost', 'BSL-1.0', 'boostorg/boost'],
  ['double-conversion', 'BSD-3-Clause', 'google/double-conversion'],
  ['Embrace Android SDK', 'Apache-2.0', 'embrace-io/embrace-android-sdk'],
  ['Embrace Apple SDK', 'Apache-2.0', 'embrace-io/embrace-apple-sdk'],
  ['fast_float', 'MIT', 'fastfloat/fast_float'],
  ['fmt', 'MIT', 'fmtlib/fmt'],
  ['Folly', 'Apache-2.0', 'facebook/folly'],
  ['Fresco', 'MIT', 'facebook/fresco'],
  ['glog', 'BSD-3-Clause', 'google/glog'],
  ['Hermes', 'MIT', 'facebook/hermes'],
  ['Kotlin', 'Apache-2.0', 'JetBrains/kotlin'],
  ['KSCrash', 'MIT', 'kstenerud/KSCrash'],
  ['OkHttp', 'Apache-2.0', 'square/okhttp'],
  ['OpenTelemetry', 'Apache-2.0', 'open-telemetry'],
] as const;

/** What CocoaPods and Gradle add to a phone build, beyond the npm packages. */
export const NATIVE_LIBRARIES = REPOSITORIES.map(([name, license, repository]) => ({
  name,
  license,
  url: `https://github.com/${repository}`,
}));
