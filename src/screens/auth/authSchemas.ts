import { z } from 'zod';

import { zProfileUpdate, zSignInRequest, zSignUpRequest } from '../../api/generated/zod.gen';
import { i18n } from '../../i18n';
import { getLengthLimits, isAcceptedBy, typedTextSchema } from '../../lib/validation';

const t = i18n.getFixedT(null, 'auth');

const apiNewPassword = zSignUpRequest.shape.password;
const apiDisplayName = zProfileUpdate.shape.displayName.unwrap().unwrap();

export const PASSWORD_LIMITS = getLengthLimits(apiNewPassword);
export const DISPLAY_NAME_MAX_LENGTH = getLengthLimits(apiDisplayName).max;

/** Zod's default pattern refuses international addresses, which the server accepts. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, t('validation.email'));

const newPasswordSchema = z
  .string()
  .refine(isAcceptedBy(apiNewPassword), t('validation.newPassword', PASSWORD_LIMITS));

const passwordSchema = z
  .string()
  .refine(isAcceptedBy(zSignInRequest.shape.password), t('validation.password'));

export const credentialsSchemas = {
  signIn: z.object({ email: emailSchema, password: passwordSchema }),
  signUp: z.object({ email: emailSchema, password: newPasswordSchema }),
};

export function createPasswordSchema(requiresCurrentPassword: boolean) {
  return z.object({
    currentPassword: requiresCurrentPassword ? passwordSchema : z.string(),
    newPassword: newPasswordSchema,
  });
}

export const profileSchema = z.object({
  handle: z
    .string()
    .trim()
    .toLowerCase()
    .overwrite((handle) => handle.replace(/^@/, ''))
    .refine(isAcceptedBy(zProfileUpdate.shape.handle), t('validation.handle')),
  displayName: typedTextSchema.refine(
    isAcceptedBy(apiDisplayName),
    t('validation.displayName', { max: DISPLAY_NAME_MAX_LENGTH }),
  ),
  avatarPath: z.string().nullable(),
  avatarUri: z.string().nullable(),
});
