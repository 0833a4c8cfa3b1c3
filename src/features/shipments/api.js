import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ShipmentRowOutput_']>} */
export const listShipments = (params) => http.get('/shipments', params);

/** @returns {Promise<Schemas['Page_WaitingOrderOutput_']>} */
export const listWaitingOrders = (params) => http.get('/shipments/queue', params);

/** @returns {Promise<Schemas['ShipmentOutput']>} */
export const getShipment = (id) => http.get(`/shipments/${id}`);

/** @returns {Promise<Schemas['ShipmentFormOutput']>} */
export const getShipmentForm = (orderId) => http.get('/shipments/form', { orderId });

/**
 * @param {Schemas['ShipmentInput']} body
 * @returns {Promise<Schemas['ShipmentOutput']>}
 */
export const createShipment = (body, options) => http.post('/shipments', body, options);

/**
 * @param {{id: string} & Schemas['LogisticsEventInput']} variables
 * @returns {Promise<Schemas['ShipmentOutput']>}
 */
export const addLogisticsEvent = ({ id, ...body }, options) =>
  http.post(`/shipments/${id}/events`, body, options);

/** @returns {Promise<Schemas['ShipmentOutput']>} */
export const deliverShipment = ({ id }, options) =>
  http.post(`/shipments/${id}/deliver`, undefined, options);

/**
 * @param {{id: string} & Schemas['ReasonInput']} variables
 * @returns {Promise<Schemas['ShipmentOutput']>}
 */
export const voidShipment = ({ id, ...body }, options) =>
  http.post(`/shipments/${id}/void`, body, options);
