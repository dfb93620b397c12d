/** Displayed as the author of content whose account was deleted. */
export const DELETED_USER_NAME = 'Former member';
