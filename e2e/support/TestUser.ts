import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';

import {
  type Category,
  createAdventure,
  type CreatedFramie,
  type CreatedMatch,
  createFramie,
  createMatch,
  getCurrentUser,
  type OwnAdventure,
  signIn,
  type SignInRequest,
  type SignInResult,
  signUp,
  startAdventure,
  updateCurrentUser,
  uploadMedia,
} from '../../src/api/generated';
import { type Client, createClient } from '../../src/api/generated/client';
import type { Position } from '../../src/lib/geo';
import { API_URL, ROOT_DIRECTORY } from './environment';

const PHOTO_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/dev/seed/photos');

interface FramieFields extends Position {
  title?: string;
  description?: string;
  category?: Category;
  /** File name of a seed photo. */
  cover?: string;
}

function createApiClient(token?: string): Client {
  const client = createClient({ baseURL: API_URL, auth: token, throwOnError: true });
  client.instance.interceptors.response.use(undefined, (error) => {
    error.message += `: ${error.config?.url} ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return client;
}

function createUniqueSuffix(): string {
  return randomUUID().slice(0, 8);
}

/** Credentials that no account has yet. */
export function createCredentials(): SignInRequest {
  return { email: `traveller-${createUniqueSuffix()}@example.com`, password: 'correct horse' };
}

/** An account, and shortcuts that arrange its data through the API. */
export class TestUser {
  /** For any other generated operation: `await getCurrentUser({ client: user.client })`. */
  readonly client: Client;
  readonly id: string;
  readonly handle: string;

  private constructor(
    readonly credentials: SignInRequest,
    readonly session: SignInResult,
  ) {
    this.client = createApiClient(session.token);
    this.id = session.user.id;
    this.handle = session.user.handle!;
  }

  /** Signs up and completes the profile. */
  static async create({ displayName = 'Test Traveller' } = {}): Promise<TestUser> {
    const credentials = createCredentials();
    const { data: session } = await signUp({ client: createApiClient(), body: credentials });
    const { data: user } = await updateCurrentUser({
      client: createApiClient(session.token),
      body: { handle: `user_${createUniqueSuffix()}`, displayName },
    });
    return new TestUser(credentials, { token: session.token, user });
  }

  static async signIn({ email, password }: SignInRequest): Promise<TestUser> {
    const credentials = { email, password };
    const { data: session } = await signIn({ client: createApiClient(), body: credentials });
    return new TestUser(credentials, session);
  }

  async getPointsTotal(): Promise<number> {
    const { data } = await getCurrentUser({ client: this.client });
    return data.pointsTotal;
  }

  /** Uploads a seed photo and returns its media path. */
  async uploadPhoto(fileName = 'pont-du-gard.jpg'): Promise<string> {
    const file = await openAsBlob(path.join(PHOTO_DIRECTORY, fileName), { type: 'image/jpeg' });
    const { data } = await uploadMedia({ client: this.client, body: { file } });
    return data.path;
  }

  async createFramie({ cover, ...fields }: FramieFields): Promise<CreatedFramie> {
    const { data } = await createFramie({
      client: this.client,
      body: {
        id: randomUUID(),
        title: `Framie ${createUniqueSuffix()}`,
        category: 'landmark',
        coverPath: await this.uploadPhoto(cover),
        ...fields,
      },
    });
    return data;
  }

  /** Returns the adventure as it was created, before any start. */
  async createAdventure(
    framies: { id: string }[],
    { title = `Adventure ${createUniqueSuffix()}`, isStarted = false } = {},
  ): Promise<OwnAdventure> {
    const { data } = await createAdventure({
      client: this.client,
      body: { id: randomUUID(), title, framieIds: framies.map(({ id }) => id) },
    });
    if (isStarted) {
      await startAdventure({ client: this.client, path: { adventure_id: data.id } });
    }
    return data;
  }

  /** Matches `framie` from its own position. `photo` is the file name of a seed photo. */
  async createMatch(
    framie: Position & { id: string },
    { photo = 'rocamadour.jpg', takenAt = new Date().toISOString() } = {},
  ): Promise<CreatedMatch> {
    const { data } = await createMatch({
      client: this.client,
      body: {
        id: randomUUID(),
        framieId: framie.id,
        photoPath: await this.uploadPhoto(photo),
        takenLat: framie.lat,
        takenLng: framie.lng,
        accuracyM: 10,
        takenAt,
      },
    });
    return data;
  }
}
