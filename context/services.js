import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** What the entry point handed to the app. services/createServices.js lists it. */
export const useServices = () => useContext(ServicesContext);
