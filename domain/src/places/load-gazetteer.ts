// Written by `scripts/build-places.ts` on install.
import data from '../../dist/places.json';
import { createGazetteer, type Gazetteer } from './gazetteer';

/** This module holds several megabytes, so the app imports it dynamically. */
export const loadGazetteer = (): Gazetteer => createGazetteer(data);
