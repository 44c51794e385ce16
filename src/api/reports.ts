import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { createReport, type ReportCreate } from './generated';

export type ReportTarget = Pick<ReportCreate, 'targetType' | 'targetId'>;

/** Retries send the same `id`, so that a lost response is not mistaken for an earlier report. */
export function useCreateReport(target: ReportTarget) {
  const { createUuid } = useServices();
  const [id, setId] = useState(createUuid);
  return useMutation({
    mutationFn: async (reason: string) => {
      const { data } = await createReport({ body: { id, ...target, reason } });
      // While the user has an open report on the target, the server returns that one.
      return { isAlreadyReported: data.id !== id };
    },
    onSuccess: () => setId(createUuid()),
  });
}
