import { createRoot } from 'react-dom/client';

const MAX_PHONE_WIDTH_PX = 700;

const root = createRoot(document.getElementById('root')!);

// The desktop page loads this same document in a phone-sized iframe, so that the app's window
// dimensions, modals and media queries are those of a phone.
if (window.innerWidth > MAX_PHONE_WIDTH_PX && window === window.top) {
  const { renderDesktop } = await import('./panel/renderDesktop');
  renderDesktop(root);
} else {
  const { renderPhone } = await import('./renderPhone');
  await renderPhone(root);
}
