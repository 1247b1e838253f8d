export function useChatUpdates(): void {}
