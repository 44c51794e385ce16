import type { FakeServices } from '../fakes';

declare global {
  /** Defined by vite.config.mts. */
  const PREVIEW_API_URL: string;

  interface Window {
    /** For the panel and Playwright. Set before the app's first render. */
    fakeServices?: FakeServices;
  }
}
