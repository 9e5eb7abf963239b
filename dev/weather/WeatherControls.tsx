import type {ReactNode} from 'react';

const WeatherControls = (): ReactNode => null;

export default WeatherControls;
