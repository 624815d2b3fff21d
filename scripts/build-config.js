// The values that Babel inlines into the phone bundles. They are public: add no secret here.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ENV_FILE = path.join(__dirname, '..', '.env');

function readEnvironment() {
  const fileValues = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};
  return { ...fileValues, ...process.env };
}

/** Google's iOS SDK crashes at sign-in unless the app registers the reversed client id. */
function validateGoogleUrlScheme(clientId, urlScheme) {
  const expectedScheme = clientId.split('.').reverse().join('.');
  if (urlScheme !== expectedScheme) {
    throw new Error(`GOOGLE_URL_SCHEME is "${urlScheme}", expected "${expectedScheme}"`);
  }
}

function readBuildConfig({ isRelease, environment = readEnvironment() }) {
  const readValue = name => (environment[name] ?? '').trim();
  const config = {
    apiUrl: readValue('APP_API_URL').replace(/\/+$/, ''),
    googleWebClientId: readValue('APP_GOOGLE_WEB_CLIENT_ID'),
    googleIosClientId: readValue('APP_GOOGLE_IOS_CLIENT_ID'),
  };
  if (isRelease && URL.parse(config.apiUrl)?.protocol !== 'https:') {
    throw new Error(`APP_API_URL must be an https URL in a release build, got "${config.apiUrl}"`);
  }
  // Only Xcode sets GOOGLE_URL_SCHEME, from ios/Lemma.xcconfig.
  if (config.googleIosClientId && 'GOOGLE_URL_SCHEME' in environment) {
    validateGoogleUrlScheme(config.googleIosClientId, environment.GOOGLE_URL_SCHEME);
  }
  return config;
}

module.exports = { readBuildConfig };
