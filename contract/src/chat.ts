export const chatRefusals = {} as const;

export interface ChatServerEvents {
  'message:new': (message: {
    id: string;
    conversationId: string;
    seq: number;
  }) => void;
}
