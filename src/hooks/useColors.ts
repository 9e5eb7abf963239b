import {createContext, use} from 'react';
import {palettes, type Colors} from '../constant/colors';

export const ColorsContext = createContext<Colors>(palettes.light);

export const useColors = (): Colors => use(ColorsContext);
