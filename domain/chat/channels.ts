export const dispatchChannelIdOf = (orgId: string): string => `${orgId}_dispatch`;
