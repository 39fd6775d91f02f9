export const logging = {} as const;
