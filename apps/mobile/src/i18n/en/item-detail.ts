export const itemDetail = {} as const;
