import { useEffect, useReducer, useRef, useState } from 'react';

import { useLocationError, useLocationFix, useLocationTracking } from '../../hooks/useLocation';
import type { Permission } from '../../hooks/usePermission';
import { computeFixAgeMs } from '../../lib/fixAge';
import type { Position } from '../../lib/geo';
import { evaluateMatchGate, type MatchGate, MAX_FIX_AGE_MS } from '../../lib/matchGate';
import type { LocationFix } from '../../services/location';
import { useServices } from '../../services/ServicesContext';

function useRerenderOnExpiry(fix: LocationFix | null): void {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    if (!fix) {
      return undefined;
    }
    const timeoutId = setTimeout(rerender, MAX_FIX_AGE_MS - computeFixAgeMs(fix) + 50);
    return () => clearTimeout(timeoutId);
  }, [fix]);
}

function useArrivalHaptic(state: MatchGate['state']): void {
  const { haptics } = useServices();
  const wasOutOfRange = useRef(false);
  useEffect(() => {
    if (state === 'too_far') {
      wasOutOfRange.current = true;
    } else if (state === 'in_range' && wasOutOfRange.current) {
      wasOutOfRange.current = false;
      haptics.playFeedback('tap');
    }
  }, [haptics, state]);
}

interface LiveMatchGate {
  gate: MatchGate;
  permission: Permission;
  /** Evaluates the gate again, for the instant of the shutter press. */
  evaluateNow(): MatchGate;
}

/** Runs the GPS while the screen is active, and decides whether `target` can be matched. */
export function useMatchGate(target: Position): LiveMatchGate {
  const permission = useLocationTracking();
  const fix = useLocationFix();
  const errorCode = useLocationError();
  const [trackingStartMs] = useState(Date.now);
  const input = { target, permission: permission.status, fix, errorCode, trackingStartMs };
  const gate = evaluateMatchGate(input);
  useRerenderOnExpiry(fix);
  useArrivalHaptic(gate.state);
  return { gate, permission, evaluateNow: () => evaluateMatchGate(input) };
}
