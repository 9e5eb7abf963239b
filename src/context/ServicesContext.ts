import type {PhoneServices} from '../services/createPhoneServices';
import type {Services} from '../services/createServices';
import {requiredContext} from './requiredContext';

export const [ServicesContext, useServices] = requiredContext<Services>('Services');
export const [PhoneServicesContext, usePhoneServices] =
  requiredContext<PhoneServices>('PhoneServices');
