import { APP, FEATURES, PRODUCT } from './paths.mjs';

// A feature imports only the foundations before it. The other features never import each other.
const FOUNDATIONS = ['shared', 'pro', 'settings', 'alerts', 'position', 'altimeter'];

const featureZones = FEATURES.map((feature) => {
  const rank = FOUNDATIONS.indexOf(feature);
  return {
    target: `${APP}/features/${feature}`,
    from: `${APP}/features`,
    except: [feature, ...(rank === -1 ? FOUNDATIONS : FOUNDATIONS.slice(0, rank))],
    message: 'A feature imports only the features before it. Combine them in a screen.',
  };
});

/** Which of the project's own files may import which. */
export const zones = [
  ...featureZones,
  {
    target: [`${APP}/features`, `${APP}/config`, `${APP}/constants`],
    from: `${APP}/app`,
    except: ['store-types.ts'],
    message: "Only the store's types are imported upward.",
  },
  {
    target: [
      `${APP}/app`,
      `${APP}/features/!(shared)/**`,
      `${APP}/features/shared/*.ts`,
      `${APP}/features/shared/!(adapters)/**`,
    ],
    from: `${APP}/features/shared/adapters`,
    message: 'Only an entry point imports adapters.',
  },
  {
    target: [`${APP}/app/screens/**`, `${APP}/features/*/{components,hooks}/**`],
    from: `${APP}/features/*/repositories/**`,
    message: 'Storage is reached through a service.',
  },
  {
    target: `${APP}/features/*/utils/**`,
    from: `${APP}/features/*/{components,hooks,services,repositories}/**`,
    message: 'Rules in utils/ are pure.',
  },
  {
    target: [`${APP}/features/*/*.ts`, `${APP}/features/*/{services,repositories}/**`],
    from: `${APP}/features/*/{components,hooks}/**`,
    message: 'Logic runs without React Native.',
  },
  {
    target: [`${APP}/index.ts`, PRODUCT, 'server/src'],
    from: [`${APP}/dev`, `${APP}/test`, 'server/dev', 'server/test'],
    message: 'The product works with dev/ and test/ deleted.',
  },
];
