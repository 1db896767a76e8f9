import packed from '../../data/places.json';
import { Gazetteer } from './gazetteer';

/** Search imports this module on first use, which keeps the list out of the app's launch. */
export const bundledList = new Gazetteer(packed);
