import type {Image} from './images';
import type {Region} from './regions';

/** All that one user may know of another. */
export interface Person {
  id: string;
  nickname: string;
  region: Region;
  avatar: Image | null;
}
