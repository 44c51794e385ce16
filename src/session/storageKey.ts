/** The key-value storage key of the session: the JSON of a sign-in response. */
export const SESSION_STORAGE_KEY = 'session';
