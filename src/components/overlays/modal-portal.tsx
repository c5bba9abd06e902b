import { noop, without } from 'es-toolkit';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** `modalIds` is in the order of opening. */
type ModalStack = { modalIds: string[]; setModalIds: Dispatch<SetStateAction<string[]>> };

const ModalStackContext = createContext<ModalStack>({ modalIds: [], setModalIds: noop });

/**
 * Renders each `ModalPortal` above `children`, and hides all but the top layer from screen readers.
 * `aria-modal` cannot: Android has no equivalent, and iOS hides only the siblings of a modal view.
 */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
  const [modalIds, setModalIds] = useState<string[]>([]);
  return (
    <ModalStackContext value={{ modalIds, setModalIds }}>
      <Portal.Host>
        <Layer isCovered={modalIds.length > 0}>{children}</Layer>
      </Portal.Host>
    </ModalStackContext>
  );
}

export function ModalPortal({ children }: { children: ReactNode }): ReactNode {
  const modalId = useId();
  const { modalIds, setModalIds } = use(ModalStackContext);
  const coveredModalIds = modalIds.slice(0, -1);

  useEffect(() => {
    setModalIds((ids) => [...ids, modalId]);
    return (): void => setModalIds((ids) => without(ids, modalId));
  }, [modalId, setModalIds]);

  return (
    <Portal>
      <Layer isCovered={coveredModalIds.includes(modalId)}>{children}</Layer>
    </Portal>
  );
}

function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactNode {
  // Without `collapsable={false}`, a change of `aria-hidden` would reparent the native children.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
