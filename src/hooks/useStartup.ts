import {useEffect, useState} from 'react';
import {loadRuntime, type Runtime} from '@context/runtime';
import type {Services} from '@interfaces/services';

type StartupState =
  | {status: 'loading'}
  | {status: 'failed'; retry: () => void}
  | {status: 'ready'; runtime: Runtime};

export function useStartup(services: Services): StartupState {
  const [state, setState] = useState<StartupState>({status: 'loading'});
  useEffect(() => {
    function startRuntime(): void {
      setState({status: 'loading'});
      loadRuntime(services).then(
        runtime => setState({status: 'ready', runtime}),
        error => {
          services.crashReporter.reportError(error);
          setState({status: 'failed', retry: startRuntime});
        },
      );
    }
    startRuntime();
  }, [services]);
  return state;
}
