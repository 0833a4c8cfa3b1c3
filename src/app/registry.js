import { registerLocales } from '../i18n';

/**
 * @typedef {object} Feature What a feature's index.js exports.
 * @property {{en: object, zh: object}} locales
 * @property {Record<string, Function>} screens route name to screen
 * @property {Record<string, Function>} [signedOutScreens]
 * @property {Record<string, ProcessType>} [processTypes] `Process.type` to its definition
 */

/**
 * @typedef {object} ProcessType How the Process centre shows and routes one type. `t` reads the
 *   feature's own namespace, and a target is `{route, params}`.
 * @property {Function} RecordView a props-only component that receives `{process, record}`
 * @property {(process: object, t: Function) => {detail: string, amount?: string}} describeProcess
 *   the last line of a list row, already worded and formatted
 * @property {(process: object) => object} [getReopenTarget] the prefilled form for a new request
 * @property {(process: object) => object} [getApprovalTarget] a form that replaces plain approval
 */

/** Registers the features' strings, and merges their screens and process types. */
export function registerFeatures(featuresByNamespace) {
  const registry = { screens: {}, signedOutScreens: {}, processTypes: {} };
  Object.entries(featuresByNamespace).forEach(([namespace, feature]) => {
    registerLocales(namespace, feature.locales);
    Object.assign(registry.screens, feature.screens);
    Object.assign(registry.signedOutScreens, feature.signedOutScreens);
    Object.entries(feature.processTypes ?? {}).forEach(([type, definition]) => {
      registry.processTypes[type] = { ...definition, namespace };
    });
  });
  return registry;
}
