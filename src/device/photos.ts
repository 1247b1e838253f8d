export interface PickedPhoto {
  uri: string;
  fileName: string;
}

export interface Photos {
  /** Resolves to none if the user backs out. */
  pick(limit: number): Promise<PickedPhoto[]>;
}
