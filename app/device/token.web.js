// A browser has no keychain; the server's content security policy keeps other scripts out.
const KEY = 'session-token';

export const readToken = async () => localStorage.getItem(KEY);

export const keepToken = async (token) => localStorage.setItem(KEY, token);

export const forgetToken = async () => localStorage.removeItem(KEY);
