/** The two routes that `python -m dev` adds to the API. */

export interface DevLogin {
  email: string;
  password: string;
  handle: string;
  role: 'traveller' | 'moderator';
}

export interface CapturedMail {
  to: string;
  subject: string;
  text: string;
}

async function fetchJson<Body>(url: string): Promise<Body> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} answered status=${response.status}`);
  }
  return response.json();
}

export function fetchDevLogins(apiUrl: string): Promise<DevLogin[]> {
  return fetchJson(`${apiUrl}/dev/logins`);
}

export function fetchCapturedMail(apiUrl: string): Promise<CapturedMail[]> {
  return fetchJson(`${apiUrl}/dev/mail`);
}

export function extractLink({ subject, text }: CapturedMail): string {
  const link = text.match(/\w+:\/\/\S+/)?.[0];
  if (!link) {
    throw new Error(`The mail with subject="${subject}" has no link`);
  }
  return link;
}
