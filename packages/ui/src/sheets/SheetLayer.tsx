import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { DoubleTapGuard } from "../parent/DoubleTapGuard";
import { LockContext } from "../parent/LockContext";
import { useAnnouncement } from "../useAnnouncement";

type Layer = { label: string; children: ReactNode; onClose: () => void };
type SetLayer = (layer: Layer | null) => void;

const NestedLayerContext = createContext<SetLayer | null>(null);

/**
 * Shows its children above the app. A layer inside another layer shares that layer's native modal, because iOS can
 * leave a modal on screen when it is dismissed together with a modal that it presented.
 */
export function SheetLayer(layer: Layer): ReactNode {
  const setNestedLayer = use(NestedLayerContext);
  return setNestedLayer ? <NestedLayer {...layer} setLayer={setNestedLayer} /> : <ModalLayer {...layer} />;
}

function ModalLayer({ label, children, onClose }: Layer): ReactNode {
  const { isLocked } = use(LockContext);
  const [nestedLayer, setNestedLayer] = useState<Layer | null>(null);
  // The screen reader reacts to a new native modal, and a nested layer presents none.
  useAnnouncement(nestedLayer?.label);

  return (
    <Modal
      aria-label={nestedLayer?.label ?? label}
      visible={!isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={nestedLayer?.onClose ?? onClose}
    >
      <View aria-hidden={nestedLayer !== null} style={StyleSheet.absoluteFill}>
        <NestedLayerContext value={setNestedLayer}>{children}</NestedLayerContext>
      </View>
      {nestedLayer && <View style={StyleSheet.absoluteFill}>{nestedLayer.children}</View>}
      {/* The key restarts the guard when a nested layer opens or closes. */}
      <DoubleTapGuard key={nestedLayer ? "nested" : "base"} />
    </Modal>
  );
}

function NestedLayer({ label, children, onClose, setLayer }: Layer & { setLayer: SetLayer }): ReactNode {
  useEffect(() => {
    setLayer({ label, children, onClose });
    return () => setLayer(null);
  }, [label, children, onClose, setLayer]);
  return null;
}
