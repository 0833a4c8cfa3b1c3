import { http } from '../../api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['LoginInput']} credentials
 * @returns {Promise<Schemas['LoginOutput']>}
 */
export const signIn = (credentials) => http.postWithoutKey('/auth/login', credentials);

export const signOut = () => http.postWithoutKey('/auth/logout');

/** @returns {Promise<Schemas['ProfileOutput']>} */
export const getProfile = () => http.get('/auth/me');

/**
 * @param {Schemas['ProfilePatch']} patch
 * @returns {Promise<Schemas['ProfileOutput']>}
 */
export const updateProfile = (patch) => http.patch('/auth/me', patch);

/**
 * @param {Schemas['PasswordChangeInput']} change
 * @returns {Promise<Schemas['ProfileOutput']>}
 */
export const changePassword = (change, options) => http.post('/auth/password', change, options);
