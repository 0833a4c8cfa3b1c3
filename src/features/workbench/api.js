import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WorkbenchOutput']>} */
export const getWorkbench = () => http.get('/workbench');
