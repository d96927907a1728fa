const SECURE = /^(https:\/\/[^/]|http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$))/i;

/** Tokens travel only over https, or to the same machine. */
export const isSecureAddress = (address) => SECURE.test(address);
