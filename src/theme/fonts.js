// Every font that the app draws with, by family name.
import Ionicons from '@expo/vector-icons/Ionicons';
import { FACES } from './typography';

export const FONTS = { ...FACES, ...Ionicons.font };
