import { PortalProvider } from '@gorhom/portal';
import { createContext, useState, type Dispatch, type ReactElement, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet } from 'react-native';
import { DoubleTapGuard } from './DoubleTapGuard';

export const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets above `children`. A sheet's content can read only the contexts that enclose its nearest host. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        {/* A sheet's button often sits right above the screen's main action. */}
        <DoubleTapGuard resetKey={openSheetCount} aria-hidden={openSheetCount > 0} style={styles.content}>
          {children}
        </DoubleTapGuard>
      </PortalProvider>
    </OpenSheetCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
