import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useLayoutEffect,
  useState,
} from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { ThemeVariables } from '@/contexts/theme-context';

import { ToastHost } from './toast-host';
import { useIsScreenFocused } from './use-is-screen-focused';

interface ModalLayerProps {
  isOpen: boolean;
  /** Names the modal for screen readers. */
  label: string;
  /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

const SetNestedLayerContext = createContext<((layer: ModalLayerProps | null) => void) | null>(null);

/**
 * The backdrop and native modal behind `Sheet` and `Dialog`. A layer inside another one renders
 * in its parent's native modal, because iOS cannot dismiss two stacked modals at the same time.
 */
export function ModalLayer(props: ModalLayerProps): ReactElement | null {
  const setNestedLayer = use(SetNestedLayerContext);

  useLayoutEffect(() => {
    if (!setNestedLayer || !props.isOpen) return;
    setNestedLayer(props);
    return () => setNestedLayer(null);
  }, [setNestedLayer, props]);

  return setNestedLayer ? null : <RootLayer {...props} />;
}

function RootLayer(props: ModalLayerProps): ReactElement {
  const [nestedLayer, setNestedLayer] = useState<ModalLayerProps | null>(null);
  const isMotionReduced = useReducedMotion();
  // A native modal would stay above a screen that covers its own, as after a notification tap.
  const isVisible = useIsScreenFocused() && props.isOpen;
  const { label, onRequestClose } = nestedLayer ?? props;

  return (
    <Modal
      visible={isVisible}
      aria-label={label}
      onRequestClose={() => onRequestClose()}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView style={styles.root}>
        <ThemeVariables>
          <SetNestedLayerContext value={setNestedLayer}>
            <LayerContent {...props} isCovered={nestedLayer !== null} />
          </SetNestedLayerContext>
          {nestedLayer && <LayerContent {...nestedLayer} isCovered={false} />}
          {isVisible && <ToastHost layer="modal" />}
        </ThemeVariables>
      </GestureHandlerRootView>
    </Modal>
  );
}

function LayerContent({
  onRequestClose,
  isCovered,
  children,
}: ModalLayerProps & { isCovered: boolean }): ReactElement {
  return (
    <View
      aria-hidden={isCovered}
      // Without this, a change of `aria-hidden` reparents the native views and a field loses focus.
      collapsable={false}
      onAccessibilityEscape={() => onRequestClose()}
      className="absolute inset-0"
    >
      <View
        testID="modal-backdrop"
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onRequestClose()}
        className="absolute inset-0 bg-black/60"
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
