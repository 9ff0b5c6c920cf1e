import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 8000;

export interface Toast {
  message: string;
  /** A button such as "Undo" or "Try again". Pressing it also hides the toast. */
  action?: { label: string; onPress: () => void };
  /** Disables the timeout and adds a dismiss button. It returns after a later toast has gone. */
  isPersistent?: boolean;
}

interface ToastControls {
  /** Shows and announces `toast`, and returns a function that removes it. */
  showToast: (toast: Toast) => () => void;
  /** Removes the visible toast. */
  hideToast: () => void;
}

/** From back to front. The most recently mounted host of the front layer renders the toast. */
const TOAST_LAYERS = ['root', 'screen', 'modal'] as const;
export type ToastLayer = (typeof TOAST_LAYERS)[number];

interface Host {
  id: string;
  layer: ToastLayer;
}

interface ToastState {
  toast: Toast | null;
  activeHostId: string | undefined;
  /** Returns a function that unregisters `host`. */
  registerHost: (host: Host) => () => void;
}

const ToastControlsContext = createContext<ToastControls | null>(null);
const ToastStateContext = createContext<ToastState | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const toast = toasts.at(-1) ?? null;
  const [hosts, setHosts] = useState<Host[]>([]);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast(options) {
        // A new object restarts the timeout when the same options are shown again.
        const added = { ...options };
        setToasts((current) => [...current.filter((other) => other.isPersistent), added]);
        return () => setToasts((current) => current.filter((other) => other !== added));
      },
      hideToast: () => setToasts((current) => current.slice(0, -1)),
    }),
    [],
  );

  const registerHost = useCallback((host: Host) => {
    setHosts((current) => [...current, host]);
    return () => setHosts((current) => current.filter((other) => other !== host));
  }, []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.isPersistent) return;
    const timer = setTimeout(
      controls.hideToast,
      toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, controls]);

  const activeHostId = findFrontHost(hosts)?.id;
  const state = useMemo(
    () => ({ toast, activeHostId, registerHost }),
    [toast, activeHostId, registerHost],
  );

  return (
    <ToastControlsContext value={controls}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastControlsContext>
  );
}

/** Returns stable functions; a component that calls this does not render again for a toast. */
export function useToast(): ToastControls {
  const controls = use(ToastControlsContext);
  if (!controls) throw new Error('useToast requires a ToastProvider ancestor.');
  return controls;
}

/** Registers a host in `layer` and returns the current toast while that host is the front one. */
export function useHostedToast(layer: ToastLayer): Toast | null {
  const id = useId();
  const state = use(ToastStateContext);
  const registerHost = state?.registerHost;
  useEffect(() => registerHost?.({ id, layer }), [registerHost, id, layer]);
  return state?.activeHostId === id ? state.toast : null;
}

function findFrontHost(hosts: Host[]): Host | undefined {
  return TOAST_LAYERS.flatMap((layer) => hosts.filter((host) => host.layer === layer)).at(-1);
}
