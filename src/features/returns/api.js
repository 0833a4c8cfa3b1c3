import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ReturnRowOutput_']>} */
export const listReturns = (params) => http.get('/returns', params);

/** @returns {Promise<Schemas['Page_OrderRowOutput_']>} */
export const listReturnableOrders = (params) => http.get('/returns/orders', params);

/** @returns {Promise<Schemas['ReturnOutput']>} */
export const getReturn = (id) => http.get(`/returns/${id}`);

/** @returns {Promise<Schemas['ReturnFormOutput']>} */
export const getReturnForm = (params) => http.get('/returns/form', params);

/**
 * @param {Schemas['ReturnInput']} body
 * @returns {Promise<Schemas['ReturnOutput']>}
 */
export const requestReturn = (body, options) => http.post('/returns', body, options);

/**
 * @param {{id: string} & Schemas['GoodsReceivedInput']} variables
 * @returns {Promise<Schemas['ReturnOutput']>}
 */
export const receiveReturn = ({ id, ...body }, options) =>
  http.post(`/returns/${id}/receive`, body, options);

/**
 * @param {{id: string} & Schemas['ReasonInput']} variables
 * @returns {Promise<Schemas['ReturnOutput']>}
 */
export const cancelReturn = ({ id, ...body }, options) =>
  http.post(`/returns/${id}/cancel`, body, options);

/**
 * @param {{file: object}} photo from the camera service
 * @returns {Promise<Schemas['PhotoOutput']>}
 */
export function uploadPhoto(photo) {
  const formData = new FormData();
  formData.append('photo', photo.file);
  return http.postFile('/returns/photos', formData);
}

/** @returns {Promise<string>} a `data:` URI */
export const getPhoto = (photoPath) => http.getDataUri(photoPath);
