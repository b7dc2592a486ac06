import {createContext, useContext} from 'react';
import type {Services} from '../device';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices is for components inside <App>');
  }
  return services;
}
