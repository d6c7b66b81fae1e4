import { type RecordFormValues, recordFormValuesSchema } from '@/domain/forms/recordForm';
import { parseJson } from '@/domain/json';
import type { StorageService } from '@/services/StorageService';

import { DRAFT_KEY } from './keys';

export async function readDraft(storage: StorageService): Promise<RecordFormValues | null> {
  return recordFormValuesSchema.safeParse(parseJson(await storage.getItem(DRAFT_KEY))).data ?? null;
}

export function writeDraft(storage: StorageService, draft: RecordFormValues | null): Promise<void> {
  return draft
    ? storage.setItem(DRAFT_KEY, JSON.stringify(draft))
    : storage.multiRemove([DRAFT_KEY]);
}
