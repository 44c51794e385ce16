import { getStateFromPath, type PathConfigMap } from '@react-navigation/native';

import type { RootStackParamList } from './types';

export const APP_LINK_PREFIX = 'framewalk://';

const MAGIC_LINK_ROUTE = 'MagicLink';

/** Chat apps often include the punctuation that follows a link. */
const TRAILING_TEXT_PATTERN = /[^\w/-].*/;

const LINK_PATHS: PathConfigMap<RootStackParamList & { [MAGIC_LINK_ROUTE]: undefined }> = {
  [MAGIC_LINK_ROUTE]: 'auth/magic',
  AdventureDetail: 'a/:adventureId',
  CollectionDetail: 'c/:shareSlug',
  FramieDetail: 'f/:framieId',
  Uploads: 'uploads',
  UserProfile: 'u/:userId',
};

/** Paths for shared links (after `${apiUrl}/`) and notifications (after `APP_LINK_PREFIX`). */
export const linkPaths = {
  adventure: (adventureId: string) => `a/${adventureId}`,
  collection: (shareSlug: string) => `c/${shareSlug}`,
  framie: (framieId: string) => `f/${framieId}`,
  uploads: () => 'uploads',
  user: (userId: string) => `u/${userId}`,
};

export interface ScreenLink {
  kind: 'screen';
  name: string;
  params?: object;
}

export type Link = ScreenLink | { kind: 'magic'; token: string };

/** Returns null for a URL that the app does not handle. */
export function parseLink(url: string, apiUrl: string): Link | null {
  const prefix = [APP_LINK_PREFIX, `${apiUrl}/`].find((candidate) => url.startsWith(candidate));
  if (!prefix) {
    return null;
  }
  const [, path = '', query] = /^([^?#]*)\??([^#]*)/.exec(url.slice(prefix.length)) ?? [];
  // The query is left out, or it would become route params.
  const state = getStateFromPath(path.replace(TRAILING_TEXT_PATTERN, ''), { screens: LINK_PATHS });
  const route = state?.routes[0];
  if (!route) {
    return null;
  }
  if (route.name !== MAGIC_LINK_ROUTE) {
    return { kind: 'screen', name: route.name, params: route.params };
  }
  const token = new URLSearchParams(query).get('token');
  return token ? { kind: 'magic', token } : null;
}
