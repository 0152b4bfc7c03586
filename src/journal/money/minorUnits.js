// Moves between a currency's major units, which people type, and the minor units that are stored.
import { timesTenTo } from '../decimal';
import { decimalsOf } from './currencies';

export const toMinor = (major, currency) => timesTenTo(major, decimalsOf(currency)).toNumber();

export const toMajor = (minor, currency) => timesTenTo(minor, -decimalsOf(currency));
