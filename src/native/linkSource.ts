import {Linking} from 'react-native';
import type {LinkSource, Unsubscribe} from '@interfaces/services';

export const linkSource: LinkSource = {
  async getInitialUrl(): Promise<string | null> {
    return (await Linking.getInitialURL()) ?? null;
  },

  subscribe(listener): Unsubscribe {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
