export interface BadgeServerEvents {
  'badge:earned': (badge: {code: string}) => void;
}
