export function useImageUpdates(): void {}
