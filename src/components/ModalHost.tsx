import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

type Props = { children: ReactNode };

/** Counts a modal as open until the returned function is called. */
type RegisterModal = () => () => void;

const RegisterModalContext = createContext<RegisterModal | null>(null);

export function useModalRegistration(): void {
  const registerModal = useContext(RegisterModalContext);
  useEffect(() => registerModal?.(), [registerModal]);
}

/**
 * A `Portal.Host` that hides `children` from screen readers while one of its sheets or dialogs is
 * open. TalkBack ignores `aria-modal` and would otherwise reach the controls behind the scrim.
 */
export default function ModalHost({ children }: Props): ReactElement {
  const [openModalCount, setOpenModalCount] = useState(0);
  const registerModal = useCallback(() => {
    setOpenModalCount((count) => count + 1);
    return () => setOpenModalCount((count) => count - 1);
  }, []);

  return (
    <RegisterModalContext value={registerModal}>
      <Portal.Host>
        <View aria-hidden={openModalCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </RegisterModalContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
