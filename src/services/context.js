import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** What the entry point handed to <App>: `{apiAddress, push, camera, datePicker, haptics}`. */
export const useServices = () => useContext(ServicesContext);
