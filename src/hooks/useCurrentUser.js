import { createContext, useContext } from 'react';

export const CurrentUserContext = createContext(null);

/** The signed-in user. It is never null inside a signed-in screen, even during sign-out. */
export const useCurrentUser = () => useContext(CurrentUserContext);

export const usePermission = (permission) => useCurrentUser().permissions.includes(permission);

export const useIsDealerUser = () => useCurrentUser().side === 'dealer';
