import {palettes, type Palette} from '@hitoase/contract/colours';
import {createContext, useContext} from 'react';

export const SchemeContext = createContext<keyof typeof palettes>('light');

/** For what a class can't colour: SVG, icons and native props. */
export const useColours = (): Palette => palettes[useContext(SchemeContext)];
