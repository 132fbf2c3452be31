import { registerRootComponent } from 'expo';
import { createGoogleMapRenderer } from '@/components/map/google/create-renderer';
import { createHostedApp } from '@/shell/create-hosted-app';

registerRootComponent(
  createHostedApp({ MapRenderer: createGoogleMapRenderer(), loadTvPage: () => import('./ProductionTvPage') }),
);
