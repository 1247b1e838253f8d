/** Holds copies of picked photos, since the picker's own may not outlast a restart. */
export interface PhotoStore {
  save(id: string, pickedUri: string): Promise<void>;
  uriOf(id: string): Promise<string>;
  remove(id: string): void;
}
