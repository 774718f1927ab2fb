import { createContext } from 'react';

/** True inside a scene that is captured as an image, which can reproduce neither motion nor shadows. */
export const StaticSceneContext = createContext(false);
