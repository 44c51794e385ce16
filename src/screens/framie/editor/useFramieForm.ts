import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { FramieDetail } from '../../../api/generated';
import { type DraftKey, writeDraft } from '../../../offline/drafts/draftStorage';
import { type FramieDraft } from '../../../offline/drafts/framieDraft';
import { useServices } from '../../../services/ServicesContext';
import { createInitialDraft, framieFormSchema, hasChanges } from './framieForm';

export interface FramieFormOptions {
  /** Null for a new framie. */
  framie: FramieDetail | null;
  draftKey: DraftKey;
  storedDraft: FramieDraft | null;
}

/** A form that stores its draft after every change. */
export function useFramieForm({ framie, draftKey, storedDraft }: FramieFormOptions) {
  const services = useServices();
  const [initialDraft] = useState(() => createInitialDraft(framie));
  const form = useForm({
    resolver: zodResolver(framieFormSchema),
    defaultValues: storedDraft ?? initialDraft,
  });
  const [isChanged, setIsChanged] = useState(storedDraft !== null);
  const isFinished = useRef(false);
  const { subscribe } = form;

  const storeDraft = useCallback(
    (draft: FramieDraft | null) =>
      writeDraft(services, draftKey, draft).catch((error) =>
        console.warn('Cannot store the framie draft', error),
      ),
    [draftKey, services],
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (!isFinished.current) {
            const isDraftChanged = hasChanges(values, initialDraft);
            setIsChanged(isDraftChanged);
            void storeDraft(isDraftChanged ? values : null);
          }
        },
      }),
    [initialDraft, storeDraft, subscribe],
  );

  return {
    form,
    isChanged,
    resetDraft: () => form.reset(initialDraft),
    /** Call before leaving. Later changes are not stored. */
    deleteDraft: () => {
      isFinished.current = true;
      return storeDraft(null);
    },
  };
}
