import type { EndpointHandler } from './api';
import type { BackendContext } from './services';

export interface BackendFeature {
  handlers?: EndpointHandler[];
  /**
   * Returns the feature's triggers and HTTP functions by deployed name.
   * Call `getContext` inside the handlers: settings do not exist while the CLI analyses the code.
   */
  createFunctions?: (getContext: () => BackendContext) => Record<string, unknown>;
}
