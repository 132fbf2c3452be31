import { registerRootComponent } from 'expo';
import { createProductionServices } from '@/shell/production-services';
import { App } from '@/shell/App';
import { setUpApp } from '@/shell/set-up-app';

setUpApp(createProductionServices());
registerRootComponent(App);
