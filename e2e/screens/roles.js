import { routePermissions } from '../../src/routes';
import { createSession } from '../support';

const SAMPLE_PASSWORD = 'dealerlane';
const SAMPLE_ACCOUNTS = {
  salesperson: 'chen.wei',
  dealer: 'liu.fang',
  manager: 'zhang.min',
  finance: 'xu.lan',
  warehouse: 'ma.qiang',
  administrator: 'sample.admin',
};

export const ROLES = ['visitor', ...Object.keys(SAMPLE_ACCOUNTS)];

/** Resolves to `{role, token, user, api}` for a sample login. A visitor is signed out. */
export async function createRoleSession(apiUrl, role) {
  if (role === 'visitor') {
    return { role, token: null, user: null };
  }
  const account = SAMPLE_ACCOUNTS[role];
  const { token, api } = await createSession(apiUrl, { account, password: SAMPLE_PASSWORD });
  return { role, token, api, user: await api.get('/auth/me') };
}

/** A screen that names no `roles` is for every signed-in role with its route's permission. */
export function canOpenScreen({ role, user }, screen) {
  if (screen.roles) {
    return screen.roles.includes(role);
  }
  const permission = routePermissions[screen.route];
  return Boolean(user) && (!permission || user.permissions.includes(permission));
}
