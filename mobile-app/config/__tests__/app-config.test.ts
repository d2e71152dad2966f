import createAppConfig from '@/app.config';
import { buildSettingsSchema } from '../build-settings';

const ADDRESSES = {
  HYPSO_BACKEND_URL: 'https://api.example.com',
  HYPSO_COMMUNITY_URL: 'https://example.com/group',
  HYPSO_PRIVACY_URL: 'https://example.com/privacy',
  HYPSO_TERMS_URL: 'https://example.com/terms',
};

function configWith(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

it('is the development variant unless told otherwise', () => {
  expect(configWith({}).name).toBe('Hypso Dev');
});

it.each([
  ['development', 'app.hypso.mobile.dev'],
  ['preview', 'app.hypso.mobile.preview'],
  ['production', 'app.hypso.mobile'],
])('identifies the %s variant as %s', (APP_VARIANT, identifier) => {
  expect(configWith({ APP_VARIANT, ...ADDRESSES })).toMatchObject({
    android: { package: identifier },
    ios: { bundleIdentifier: identifier },
  });
});

it('stops an Xcode archive that was given no settings', () => {
  expect(() => configWith({ CONFIGURATION: 'Release' })).toThrow(/\.env.+APP_VARIANT/s);
});

it('refuses an unknown variant', () => {
  expect(() => configWith({ APP_VARIANT: 'staging' })).toThrow('APP_VARIANT');
});

it('hands its addresses to the app', () => {
  expect(buildSettingsSchema.parse(configWith(ADDRESSES).extra)).toEqual({
    backendUrl: 'https://api.example.com',
    communityUrl: 'https://example.com/group',
    privacyUrl: 'https://example.com/privacy',
    termsUrl: 'https://example.com/terms',
  });
});

it('hands unset addresses to the app as null', () => {
  expect(buildSettingsSchema.parse(configWith({}).extra)).toEqual({
    backendUrl: null,
    communityUrl: null,
    privacyUrl: null,
    termsUrl: null,
  });
});

it('accepts a plain HTTP backend outside production', () => {
  const { extra } = configWith({ HYPSO_BACKEND_URL: 'http://localhost:3000' });

  expect(buildSettingsSchema.parse(extra).backendUrl).toBe('http://localhost:3000');
});

it('refuses an address without its scheme', () => {
  expect(() => configWith({ HYPSO_BACKEND_URL: 'localhost:3000' })).toThrow('HYPSO_BACKEND_URL');
});

describe.each(Object.keys(ADDRESSES))('in production, %s', (setting) => {
  const production = { APP_VARIANT: 'production', ...ADDRESSES };

  it('is required', () => {
    expect(() => configWith({ ...production, [setting]: undefined })).toThrow(setting);
  });

  it('must use HTTPS', () => {
    expect(() => configWith({ ...production, [setting]: 'http://example.com' })).toThrow(setting);
  });
});
