export interface PhotoFile {
  uri: string;
  /** Its media type, such as image/jpeg. */
  type: string;
}

export interface PickedPhoto {
  uri: string;
  fileName: string;
}

export interface CompressedPhoto extends PhotoFile {
  /** Holds it as `file`, under the name it had when picked. */
  form: FormData;
}

export interface Photos {
  /** Resolves to none if the user backs out. */
  pick(limit: number): Promise<PickedPhoto[]>;
  compress(photo: PickedPhoto): Promise<CompressedPhoto>;
}
