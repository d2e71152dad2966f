import { HypsoApp } from '@/app/hypso-app';
import { startApp } from '@/app/start-app';
import { releaseAdapters } from '@/features/shared/adapters/release';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createFakeBilling } from '../stand-ins/billing';

// The entry for a development build. Only billing is fake, so that Pro can be tried on a phone.

const isReachable = () => true;
const billing = createFakeBilling(releaseAdapters.keyValue, releaseAdapters.clock, isReachable);

const { store } = startApp({ ...releaseAdapters, billing });

registerRootComponent(() => createElement(HypsoApp, { store }));
