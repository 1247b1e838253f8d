/** Links to the app's screens start with this scheme, or this path on the server. */
export const LINK_SCHEME = 'hitoase://';
export const LINK_PATH = '/open/';
