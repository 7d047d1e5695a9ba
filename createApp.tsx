import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { AppBootstrap } from '@/components/shell/AppBootstrap';
import { createAppLoader, type AppLoader } from '@/contexts/AppContext';
import type { Adapters } from '@/types/adapters';

interface CreatedApp {
  App: ComponentType;
  loadApp: AppLoader;
}

/** Call it once, at module scope. */
export function createApp(adapters: Adapters): CreatedApp {
  const routes = require.context('./app');
  const loadApp = createAppLoader(adapters);
  void preventAutoHideAsync();
  adapters.registerBackgroundTask(async () => (await loadApp()).client.uploadQueues());

  function App(): ReactElement {
    return (
      <AppBootstrap loadApp={loadApp}>
        <ExpoRoot context={routes} />
      </AppBootstrap>
    );
  }
  return { App, loadApp };
}
