export const worlds = {} as const;
