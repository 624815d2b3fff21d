import { readBuildConfig } from '../../scripts/build-config';
import { getBuildConfig } from './buildConfig';

it('inlines the three public settings and nothing else', () => {
  expect(Object.keys(getBuildConfig())).toEqual([
    'apiUrl',
    'googleWebClientId',
    'googleIosClientId',
  ]);
});

it.each(['', 'http://api.example.com', 'api.example.com'])(
  'fails a release build with APP_API_URL "%s"',
  apiUrl => {
    const options = { isRelease: true, environment: { APP_API_URL: apiUrl } };
    expect(() => readBuildConfig(options)).toThrow('APP_API_URL must be an https URL');
  }
);

it('accepts an http address in a debug build', () => {
  const environment = { APP_API_URL: 'http://192.168.1.20:8000' };
  expect(readBuildConfig({ isRelease: false, environment }).apiUrl).toBe(environment.APP_API_URL);
});

it('removes spaces and a trailing slash from the address', () => {
  const environment = { APP_API_URL: ' https://api.example.com/ ' };
  expect(readBuildConfig({ isRelease: true, environment }).apiUrl).toBe('https://api.example.com');
});

it('fails an Xcode build whose URL scheme is not the reversed Google client id', () => {
  const environment = {
    APP_GOOGLE_IOS_CLIENT_ID: '1-a.apps.googleusercontent.com',
    GOOGLE_URL_SCHEME: 'app.lemma.mobile',
  };
  expect(() => readBuildConfig({ isRelease: false, environment })).toThrow(
    'expected "com.googleusercontent.apps.1-a"'
  );
});
