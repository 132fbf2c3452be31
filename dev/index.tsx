import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { setUpApp } from '@/shell/set-up-app';
import { createDevServices } from './client/dev-services';
import { DevApp } from './panel/DevApp';

setUpApp(createDevServices());
registerRootComponent(DevApp);
