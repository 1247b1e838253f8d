export interface PickedPhoto {
  uri: string;
  fileName: string;
}

export interface CompressedPhoto {
  uri: string;
  /** Holds the JPEG as `file`, under the name it had when picked. */
  form: FormData;
}

export interface Photos {
  /** Resolves to none if the user backs out. */
  pick(limit: number): Promise<PickedPhoto[]>;
  compress(photo: PickedPhoto): Promise<CompressedPhoto>;
}
