import { useStore } from 'zustand';

import type { FakeDevice } from '../../fakes/FakeDevice';

export function ActivitySections({ device }: { device: FakeDevice }) {
  const { notifications, sharedItems, clipboardText, openedUrls } = useStore(device.activity);

  return (
    <>
      <h2>Notifications</h2>
      {notifications.length === 0 && <p>None.</p>}
      {notifications.map(({ id, title, body }) => (
        <button key={id} onClick={() => device.pressNotification(id)}>
          <b>{title}</b> {body}
        </button>
      ))}

      <h2>Shared, copied and opened</h2>
      {sharedItems.map(({ title, url, mimeType }, index) => (
        <p key={index}>
          Shared {title}:{' '}
          {mimeType ? (
            url
          ) : (
            <a href={url} target="_blank" rel="noreferrer">
              {url}
            </a>
          )}
        </p>
      ))}
      {clipboardText !== null && <p>Copied {clipboardText}</p>}
      {openedUrls.map((url, index) => (
        <p key={index}>Opened {url}</p>
      ))}
    </>
  );
}
