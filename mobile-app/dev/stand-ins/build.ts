import type { Build } from '@/features/shared';

export const EXAMPLE_BUILD: Build = {
  version: '0.0.0-dev',
  communityUrl: 'https://example.com/join',
  privacyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
  subscriptionsUrl: 'https://example.com/subscriptions',
};
