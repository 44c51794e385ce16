import type { FramieCreate, MatchCreate, Rewards } from '../../src/api/generated';
import { type ApiStubs, createErrorResponse, type RecordedRequest } from './FakeApi';
import { createPointEvent, createRewards } from './rewardFactories';

interface AcceptedRecord {
  body: FramieCreate | MatchCreate;
  /** A fake photo's content is the URI that it was copied from. */
  photoContent: string;
  authorization: unknown;
  rewards: Rewards;
}

/** The routes that the upload queue calls, with the API's idempotency and media rules. */
export class FakeUploadServer {
  /** Framies and matches by id, in order of acceptance. */
  readonly records = new Map<string, AcceptedRecord>();
  readonly photoContentsByPath = new Map<string, string>();
  matchRewards = createRewards([createPointEvent()]);
  private uploadCount = 0;

  readonly uploadMedia = async ({ body }: RecordedRequest) => {
    const path = `photo-${++this.uploadCount}.jpg`;
    const photo = (body as FormData).get('file') as Blob;
    this.photoContentsByPath.set(path, await photo.text());
    return { path };
  };

  readonly createFramie = (request: RecordedRequest) =>
    this.createOnce(
      request,
      createRewards([createPointEvent({ kind: 'framie_created', points: 10 })]),
    );

  readonly createMatch = (request: RecordedRequest) => this.createOnce(request, this.matchRewards);

  readonly stubs: ApiStubs = {
    'GET /health': { status: 'ok' },
    'GET /framies/*': createErrorResponse(404, 'framie_not_found'),
    'POST /media': this.uploadMedia,
    'POST /framies': this.createFramie,
    'POST /matches': this.createMatch,
  };

  listPhotoContents(): string[] {
    return [...this.records.values()].map(({ photoContent }) => photoContent);
  }

  private createOnce({ authorization, ...request }: RecordedRequest, rewards: Rewards) {
    const body = request.body as FramieCreate | MatchCreate;
    if (!this.records.has(body.id)) {
      const path = 'photoPath' in body ? body.photoPath : body.coverPath;
      const photoContent = this.photoContentsByPath.get(path);
      if (photoContent === undefined) {
        return createErrorResponse(404, 'media_not_found');
      }
      this.records.set(body.id, { body, photoContent, authorization, rewards });
    }
    return { id: body.id, rewards: this.records.get(body.id)?.rewards };
  }
}
