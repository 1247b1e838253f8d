import {byId} from './fields';
import {returns, type Route} from './route';

export const IMAGE_MEGABYTES_MAX = 15;
export const IMAGE_MEGAPIXELS_MAX = 50;

/** The longer side of each stored copy of an ordinary photo, in pixels. */
export const imageSides = {full: 1600, thumbnail: 480};
export type ImageSize = keyof typeof imageSides;

export interface Dimensions {
  width: number;
  height: number;
}

// As multiples of `imageSides`: 720 and 12,000 px for the full copy.
const READABLE_BREADTH = 0.45;
const LONGEST = 7.5;

/** A panorama or a long screenshot is kept longer, so that it stays readable. */
export function storedLength(
  {width, height}: Dimensions,
  size: ImageSize,
): number {
  const shape = Math.max(width / height, height / width);
  const stretch = Math.min(Math.max(1, shape * READABLE_BREADTH), LONGEST);
  return Math.round(imageSides[size] * stretch);
}

export type ImageStatus = 'pending' | 'approved' | 'rejected';

export interface ImageCheck {
  id: string;
  status: ImageStatus;
}

export interface Image extends ImageCheck {
  /** Whether it waits for a moderator. Only `/media` gives it. */
  inReview?: boolean;
  url: string;
  thumbnailUrl: string;
}

export interface RejectedImage extends ImageCheck {
  status: 'rejected';
  inReview: false;
  url: null;
  thumbnailUrl: null;
}

/** Takes a multipart `file`, under the name it had when picked; gives an `Image`. */
export const UPLOAD_PATH = '/media';

export const imageRoutes = {
  read: {
    method: 'get',
    path: '/media/:id',
    input: byId,
    output: returns<Image | RejectedImage>(),
  },
} satisfies Record<string, Route>;

export const imageRefusals = {
  'image-missing': 400,
  'image-damaged': 400,
  'image-unknown': 404,
  'image-too-large': 413,
  'image-too-many-pixels': 413,
  'image-unsupported': 415,
} as const;

export const imageNotificationKinds = ['image-rejected'] as const;

export interface ImageServerEvents {
  /** To the uploader. */
  'image:checked': (check: ImageCheck) => void;
  /** To the uploader: a moderator has to decide. */
  'image:flagged': (image: {id: string}) => void;
  /** The event, team or user with this id has another photo to show. */
  'photos:changed': (change: {subjectId: string}) => void;
}
