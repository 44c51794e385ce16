export interface ResizeOptions {
  maxEdgePx: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface PhotoService {
  /** Resolves with a temporary URI, or null when the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** Resolves with the temporary URI of an upright JPEG. Never enlarges. */
  resizePhoto(uri: string, options: ResizeOptions): Promise<string>;
}
