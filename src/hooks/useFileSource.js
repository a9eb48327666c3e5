import { locateFile } from '../store/lessons/contentThunks.js';
import { useThunkValue } from './useThunkValue.js';

/** The image or video source of a pack's file, or undefined while it is looked up. */
export const useFileSource = (name) => useThunkValue(locateFile, name).value;
