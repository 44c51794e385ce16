export type { Device } from './Device';
export { API_URL } from './environment';
export { test } from './fixtures';
export { getButton } from './locators';
export { waitForMailLink } from './mail';
export { offsetPosition } from './positions';
export { createCredentials, TestUser } from './TestUser';
export { expect } from '@playwright/test';
