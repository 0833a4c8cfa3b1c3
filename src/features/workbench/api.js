import { http } from '../../api';

/** @returns {Promise<import('../../api/schema').components['schemas']['WorkbenchOutput']>} */
export const getWorkbench = () => http.get('/workbench');
