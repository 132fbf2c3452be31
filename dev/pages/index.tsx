import { registerRootComponent } from 'expo';
import { createHostedApp } from '@/shell/create-hosted-app';
import { createDevMapRenderer } from '../map/create-renderer';

registerRootComponent(
  createHostedApp({ MapRenderer: createDevMapRenderer(), loadTvPage: () => import('./DevTvPage') }),
);
