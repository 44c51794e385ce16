import type { ApiErrorCode } from '../../api/ApiError';

export const errors = {
  offline: 'You’re offline. Connect to the internet and try again.',
  timeout: 'The connection is too slow right now. Try again.',
  unreachable: 'Can’t reach Framewalk. Check your connection and try again.',
  unknown: 'Something went wrong. Try again in a moment.',

  forbidden: 'You don’t have permission to do that.',
  id_conflict: 'That couldn’t be saved. Start again and it should work.',
  internal_error: 'Something went wrong on our side. Try again in a moment.',
  invalid_cursor: 'This list has changed. Pull down to refresh it.',
  invalid_request: 'Something there isn’t quite right. Check it and try again.',
  not_found: 'This was removed or is no longer public.',
  payload_too_large: 'That’s too large to send. Photos can be up to 5 MB.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  service_unavailable: 'Framewalk is unavailable right now. Try again in a moment.',
  unauthenticated: 'Your session has ended. Sign in again.',

  email_taken: 'That email already has an account. Sign in instead.',
  handle_taken: 'That handle is taken. Try another.',
  invalid_credentials: 'That email and password don’t match.',
  magic_link_invalid: 'That sign-in link has expired or was already used. Ask for a new one.',
  user_not_found: 'This traveller is no longer on Framewalk.',
  wrong_password: 'That isn’t your current password.',

  image_corrupt: 'That photo is damaged and can’t be read. Try another.',
  image_format_unsupported: 'That file isn’t a JPEG photo. Try another.',
  image_too_many_pixels: 'That photo is too large. Try a smaller one.',
  media_not_found: 'The photo didn’t reach us. Try again.',

  accuracy_too_low: 'The GPS signal was too weak to confirm where you were.',
  framie_not_found: 'This framie was removed.',
  framie_position_locked: 'Other travellers rely on this spot, so its pin can’t move.',
  match_not_found: 'This match was deleted.',
  match_radius_exceeded: 'The photo was taken too far from the framie.',

  adventure_not_draft: 'This adventure has started, so its stops can’t change.',
  adventure_not_found: 'This adventure was removed or is private.',
  too_few_stops: 'An adventure needs at least 2 stops.',
  too_many_stops: 'An adventure holds up to 30 stops.',

  collection_empty: 'A collection needs at least one photo.',
  collection_not_found: 'This collection was removed or is private.',
  self_target: 'You can’t do that to your own account or content.',
  user_blocked: 'That isn’t possible while one of you has blocked the other.',
} as const satisfies Record<ApiErrorCode, string>;
