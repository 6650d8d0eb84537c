// In localStorage, which all tabs share.
export const USER_ID_KEY = 'docketwell:userId';
export const VAULT_PREFIX = 'docketwell:vault:';

// In sessionStorage, which ends with the tab.
export const USER_KEY = 'docketwell:user';
export const CACHE_PREFIX = 'docketwell:cache:';
