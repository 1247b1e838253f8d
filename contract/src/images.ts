export type ImageStatus = 'pending' | 'approved' | 'rejected';

export interface Image {
  id: string;
  status: ImageStatus;
  url: string;
  thumbnailUrl: string;
}

export const imageRefusals = {} as const;

export const imageNoticeKinds = [] as const;

export interface ImageServerEvents {
  'image:checked': (check: Pick<Image, 'id' | 'status'>) => void;
}
