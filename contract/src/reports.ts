export const reportRefusals = {} as const;

export const reportNoticeKinds = [] as const;
