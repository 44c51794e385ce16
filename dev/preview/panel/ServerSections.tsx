import { useEffect, useState } from 'react';

import { signIn } from '../../../src/api/generated';
import { type DevLogin, extractLink, fetchCapturedMail, fetchDevLogins } from '../../devServer';
import type { FakeDevice } from '../../fakes/FakeDevice';
import { DATABASE_KEY, SESSION_KEY } from '../storageKeys';

const POLL_INTERVAL_MS = 2000;

function usePolledList<Item>(fetchItems: (apiUrl: string) => Promise<Item[]>): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    const loadItems = () => fetchItems(PREVIEW_API_URL).then(setItems, () => setItems([]));
    loadItems();
    const intervalId = setInterval(loadItems, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [fetchItems]);
  return items;
}

/** Skips the app's sign-out, so it deletes the previous account's database itself. */
async function relaunchAs({ email, password }: DevLogin): Promise<void> {
  const { data } = await signIn({ baseURL: PREVIEW_API_URL, body: { email, password } });
  // The app saves its database as it unloads, which must happen first.
  document.querySelector('iframe')?.remove();
  localStorage.removeItem(DATABASE_KEY);
  localStorage.setItem(SESSION_KEY, JSON.stringify(data));
  location.assign('/');
}

export function ServerSections({ device }: { device: FakeDevice }) {
  const logins = usePolledList(fetchDevLogins);
  const mails = usePolledList(fetchCapturedMail);

  return (
    <>
      <h2>Test logins</h2>
      {logins.map((login) => (
        <p key={login.email}>
          <button onClick={() => relaunchAs(login)}>@{login.handle}</button>
          {login.email} · {login.password} {login.role === 'moderator' && '· moderator'}
        </p>
      ))}

      <h2>Mail</h2>
      {mails.length === 0 && <p>Sign-in links appear here.</p>}
      {mails.toReversed().map((mail) => (
        <button key={mail.text} onClick={() => device.openLink(extractLink(mail))}>
          {mail.subject} (to {mail.to})
        </button>
      ))}
    </>
  );
}
