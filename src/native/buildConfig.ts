export interface BuildConfig {
  apiUrl: string;
  googleWebClientId: string;
  googleIosClientId: string;
}

/** Babel replaces this identifier with the result of `scripts/build-config.js`. */
declare const BUILD_CONFIG: BuildConfig;

export function getBuildConfig(): BuildConfig {
  return BUILD_CONFIG;
}
