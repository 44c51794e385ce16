/** Mounted while a user with a profile is signed in and navigation is ready. */
export function SignedInEffects() {
  return null;
}
