export const goTo = {} as const;
