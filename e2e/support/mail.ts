import { expect } from '@playwright/test';

import { extractLink, fetchCapturedMail } from '../../dev/devServer';
import { API_URL } from './environment';

/** Waits for a mail to `email`, and returns the link in the newest one. */
export async function waitForMailLink(email: string): Promise<string> {
  const findMail = async () =>
    (await fetchCapturedMail(API_URL)).findLast(({ to }) => to === email);
  await expect.poll(findMail).toBeDefined();
  return extractLink((await findMail())!);
}
