import { type RefObject, useRef, useState } from 'react';

import { type Permission, usePermission } from '../../hooks/usePermission';
import type { CameraCapabilities, CameraHandle } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';

const ZOOM_STEPS = [1, 2, 4];

/** `failed`: the permission is granted but the sensor did not start. */
export type CameraProblem = 'requestable' | 'blocked' | 'unavailable' | 'failed';

export interface Camera {
  ref: RefObject<CameraHandle | null>;
  permission: Permission;
  problem: CameraProblem | null;
  canCapture: boolean;
  /** True from a failed capture until the next attempt. */
  hasCaptureFailed: boolean;
  hasFlash: boolean;
  isFlashOn: boolean;
  zoom: number;
  maxZoom: number;
  toggleFlash(): void;
  setZoom(zoom: number): void;
  /** Goes to the next of 1×, 2× and 4× that the lens has, then back to 1×. */
  stepZoom(): void;
  handleReady(capabilities: CameraCapabilities): void;
  handleError(): void;
  restart(): void;
  /** Resolves with a temporary URI, or with null when the capture fails. */
  capturePhoto(): Promise<string | null>;
}

export function useCamera(): Camera {
  const { haptics } = useServices();
  const ref = useRef<CameraHandle>(null);
  const permission = usePermission('camera');
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [hasCaptureFailed, setHasCaptureFailed] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [zoom, setZoom] = useState(1);
  const { hasFlash = false, maxZoom = 1 } = capabilities ?? {};

  function getProblem(): CameraProblem | null {
    const { status } = permission;
    if (status === 'requestable' || status === 'blocked' || status === 'unavailable') {
      return status;
    }
    return hasFailed ? 'failed' : null;
  }

  async function capturePhoto(): Promise<string | null> {
    setIsCapturing(true);
    setHasCaptureFailed(false);
    haptics.playFeedback('tap');
    try {
      return (await ref.current?.capturePhoto({ isFlashOn })) ?? null;
    } catch {
      setHasCaptureFailed(true);
      return null;
    } finally {
      setIsCapturing(false);
    }
  }

  const problem = getProblem();
  return {
    ref,
    permission,
    problem,
    canCapture: problem === null && capabilities !== null && !isCapturing,
    hasCaptureFailed,
    hasFlash,
    isFlashOn,
    zoom,
    maxZoom,
    toggleFlash: () => setIsFlashOn(!isFlashOn),
    setZoom: (nextZoom) => setZoom(Math.min(Math.max(nextZoom, 1), maxZoom)),
    stepZoom: () => setZoom(ZOOM_STEPS.find((step) => step > zoom && step <= maxZoom) ?? 1),
    handleReady: setCapabilities,
    handleError: () => {
      setCapabilities(null);
      setHasFailed(true);
    },
    restart: () => setHasFailed(false),
    capturePhoto,
  };
}
