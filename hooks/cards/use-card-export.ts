import { useState } from 'react';

import type { ItemRef } from '@/domain/records/kinds';
import { usePhotoAccessPrompt } from '@/hooks/photos/use-photo-access-prompt';
import { useAction } from '@/hooks/use-action';
import { useNotice } from '@/hooks/use-notice';
import type { Services } from '@/services';
import type { Card } from '@/services/cards/card';
import { saveCard, shareCard } from '@/services/cards/export';
import { playCue } from '@/services/feedback';

type Destination = 'photos' | 'shareSheet';

export interface CaptureRequest {
  readonly card: Card;
  readonly resolve: (base64: string) => void;
  readonly reject: (error: unknown) => void;
}

/** The caller mounts `<CardCapture>` while `captureRequest` is set. */
export function useCardExport(itemRef: ItemRef) {
  const runAction = useAction();
  const showNotice = useNotice();
  const promptForAccess = usePhotoAccessPrompt();
  const [pendingDestination, setPendingDestination] = useState<Destination>();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest>();

  function captureCard(card: Card) {
    return new Promise<string>((resolve, reject) => setCaptureRequest({ card, resolve, reject }));
  }

  async function saveToPhotos(services: Services) {
    if ((await saveCard(services, itemRef, captureCard)) === 'denied') return promptForAccess();
    playCue(services, 'save');
    showNotice({ message: services.language().t('studio.saved') });
  }

  function openShareSheet(services: Services) {
    playCue(services, 'tap');
    return shareCard(services, itemRef, captureCard);
  }

  async function exportCard(destination: Destination) {
    if (pendingDestination) return;
    setPendingDestination(destination);
    await runAction(destination === 'photos' ? saveToPhotos : openShareSheet);
    setCaptureRequest(undefined);
    setPendingDestination(undefined);
  }

  return { exportCard, pendingDestination, captureRequest };
}
