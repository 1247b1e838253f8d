/** Links to the app's screens start with this scheme, or this path on the server. */
export const LINK_SCHEME = 'hitoase://';
export const LINK_PATH = '/open/';

/** Where Share points. Without the key, the link's page shows nothing of its subject. */
export const sharePath = (
  kind: 'events' | 'tournaments',
  {id, shareKey}: {id: string; shareKey?: string},
): string => `${kind}/${id}${shareKey ? `?share=${shareKey}` : ''}`;
